import { err, fromPromise, type Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand';

import { createRequestSlot } from '@/core/http/request-slot';
import { type Message, t } from '@/core/i18n/translate';
import type { UserFile, UserFiles } from '@/core/services/user-files';
import { createStoreContext } from '@/core/stores/create-store-context';
import { LENGTH_UNITS, type LengthSystem } from '@/core/units/length';
import type { ProjectFile } from '@/features/project-file/domain/project-file';

import { type ImportContent, readContent } from '../data/read-content';
import { abbreviateText } from '../domain/clean-text';
import type { ImportAnswers, ImportResult } from '../domain/import-result';
import { skipUnusableRoutes } from '../domain/plan-import';
import { MAX_IMPORT_SIZE_BYTES, TOO_LARGE_MESSAGE } from '../domain/size-limit';

const READ_FAILURE: Message = { key: 'importReadFailed' };

export interface ImportOrigin {
  /** Completes "Import …". */
  readonly label: string;
  readonly fileName: string | null;
}

export interface ImportFailure {
  /** Null if no file was chosen. */
  readonly origin: ImportOrigin | null;
  readonly message: Message;
}

export interface ItemsStep {
  readonly status: 'items';
  readonly origin: ImportOrigin;
  readonly source: Uint8Array | string;
  readonly answers: ImportAnswers;
  readonly result: ImportResult;
  /** While true, `result` does not follow `answers` yet. */
  readonly isRereading: boolean;
}

type ImportStep =
  | { readonly status: 'choosing'; readonly failure: ImportFailure | null }
  | { readonly status: 'reading'; readonly origin: ImportOrigin }
  | { readonly status: 'projectFile'; readonly file: ProjectFile }
  | ItemsStep;

interface ImportState {
  readonly step: ImportStep;
  /** Kept until it has been imported, so that closing the sheet loses nothing. */
  readonly pastedText: string;
  /** The radio of the new sites. Null selects the transmitter's. */
  readonly radioName: string | null;
  readonly setPastedText: (text: string) => void;
  readonly setRadioName: (name: string | null) => void;
  readonly pickFile: () => Promise<void>;
  readonly readFile: (file: UserFile) => Promise<void>;
  readonly readPastedText: () => Promise<void>;
  readonly answerQuestion: (answer: ImportAnswers) => Promise<void>;
  /** Stops reading, and returns to the choice of a source. */
  readonly resetImport: () => void;
}

interface Dependencies {
  readonly files: UserFiles;
  readonly getLengthSystem: () => LengthSystem;
}

const CHOOSING: ImportStep = { status: 'choosing', failure: null };

export function createImportStore({
  files,
  getLengthSystem,
}: Dependencies): StoreApi<ImportState> {
  const readSlot = createRequestSlot();
  let isPicking = false;

  const setStep = (step: ImportStep): void => store.setState({ step });
  const showFailure = (origin: ImportOrigin | null, message: Message) =>
    setStep({ status: 'choosing', failure: { origin, message } });

  function createDefaultAnswers(): ImportAnswers {
    const { symbol } = LENGTH_UNITS[getLengthSystem()].short;
    return { heightUnit: symbol === 'ft' ? 'ft' : 'm' };
  }

  async function readSource(
    origin: ImportOrigin,
    source: Uint8Array | string,
    answers: ImportAnswers,
    signal: AbortSignal
  ) {
    const content: Result<ImportContent, Message> = await readContent(
      source,
      answers,
      signal
    ).catch(() => err(READ_FAILURE));
    if (signal.aborted) return;
    if (content.isErr()) return showFailure(origin, content.error);
    if (content.value.type === 'projectFile')
      return setStep({ status: 'projectFile', file: content.value.file });

    const result = skipUnusableRoutes(content.value.result, getLengthSystem());
    setStep({
      status: 'items',
      origin,
      source,
      answers,
      result,
      isRereading: false,
    });
  }

  function startReading(origin: ImportOrigin): AbortSignal {
    setStep({ status: 'reading', origin });
    return readSlot.startRequest();
  }

  async function readFile(file: UserFile) {
    const label = abbreviateText(file.name ?? t('importUnnamedFile'));
    const origin = { label, fileName: file.name };
    const signal = startReading(origin);
    const bytes = await fromPromise(
      file.readBytes(MAX_IMPORT_SIZE_BYTES),
      () => READ_FAILURE
    );
    if (signal.aborted) return;
    if (bytes.isErr()) return showFailure(origin, bytes.error);
    if (bytes.value === null) return showFailure(origin, TOO_LARGE_MESSAGE);
    await readSource(origin, bytes.value, createDefaultAnswers(), signal);
  }

  async function pickFile() {
    // The system refuses a second picker while the first is still opening.
    if (isPicking) return;
    isPicking = true;
    const picked = await fromPromise(files.pickFile(), (): Message => ({
      key: 'importPickerFailed',
    }));
    isPicking = false;
    if (picked.isErr()) showFailure(null, picked.error);
    else if (picked.value) await readFile(picked.value);
  }

  const store = createStore<ImportState>()((set, get) => ({
    step: CHOOSING,
    pastedText: '',
    radioName: null,
    pickFile,
    readFile,
    // An edit dismisses the failure, which on a small screen pushes the field out of view.
    setPastedText: (pastedText) =>
      set(({ step }) => ({
        pastedText,
        step: step.status === 'choosing' ? CHOOSING : step,
      })),
    setRadioName: (radioName) => set({ radioName }),
    readPastedText: () => {
      const origin = { label: t('importPastedText'), fileName: null };
      const signal = startReading(origin);
      return readSource(
        origin,
        get().pastedText,
        createDefaultAnswers(),
        signal
      );
    },
    answerQuestion: async (answer) => {
      const { step } = get();
      if (step.status !== 'items') return;
      const answers = { ...step.answers, ...answer };
      setStep({ ...step, answers, isRereading: true });
      const signal = readSlot.startRequest();
      await readSource(step.origin, step.source, answers, signal);
    },
    resetImport: () => {
      readSlot.abortRequest();
      set({ step: CHOOSING, radioName: null });
    },
  }));
  return store;
}

export const { Provider: ImportProvider, useSelector: useImport } =
  createStoreContext<ImportState>('import');
