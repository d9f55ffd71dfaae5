import { createStore, type StoreApi } from 'zustand';

import type { Message } from '@/core/i18n/translate';
import { saveDocument } from '@/core/storage/save-document';
import type {
  StorageProblem,
  StoredDocument,
} from '@/core/storage/stored-document';
import { createStoreContext } from '@/core/stores/create-store-context';
import { createUndoToast, type Toasts } from '@/core/toasts/toast';

import {
  findActiveSite,
  getOpenProject,
  type Project,
  type Site,
  type Workspace,
} from '../domain/project';
import type { ProjectAction } from '../domain/project-actions';
import {
  editOpenProject,
  type WorkspaceAction,
} from '../domain/workspace-actions';

/** A toast that reports an edit and restores the document's earlier snapshot. */
interface UndoOffer {
  readonly message: Message;
  /** Runs after the snapshot is restored, for state outside the document. */
  readonly onUndo?: () => void;
}

interface ProjectState {
  readonly workspace: Workspace;
  /** The open project of `workspace`. */
  readonly project: Project;
  /** Set until the user has read that the stored projects could not be opened. */
  readonly storageProblem: StorageProblem | null;
  /** The last edit, while it offers Undo. */
  readonly lastEdit: {
    readonly message: Message;
    readonly undo: () => void;
  } | null;
  readonly editProject: (action: ProjectAction, undo?: UndoOffer) => void;
  readonly editWorkspace: (action: WorkspaceAction, undo?: UndoOffer) => void;
  readonly dismissStorageProblem: () => void;
}

export type ProjectStore = StoreApi<ProjectState>;

interface Dependencies extends Toasts {
  readonly document: StoredDocument<Workspace>;
}

export const UNDO_TOAST_CAUSE = 'projectEdit';

export function createProjectStore({
  document,
  showToast,
  withdrawToast,
}: Dependencies): ProjectStore {
  function commitWorkspace(
    workspace: Workspace,
    lastEdit: ProjectState['lastEdit']
  ) {
    // An older snapshot would discard this edit too.
    withdrawToast(UNDO_TOAST_CAUSE);
    // The offer comes first, so that the error of a failed write replaces it.
    if (lastEdit)
      showToast(
        createUndoToast(lastEdit.message, lastEdit.undo, UNDO_TOAST_CAUSE)
      );
    store.setState({ workspace, project: getOpenProject(workspace), lastEdit });
    saveDocument(document, () => store.getState().workspace, showToast);
  }

  function editWorkspace(action: WorkspaceAction, offer?: UndoOffer) {
    const snapshot = store.getState().workspace;
    const workspace = action(snapshot);
    if (workspace === snapshot) return;

    function restoreSnapshot() {
      commitWorkspace(snapshot, null);
      offer?.onUndo?.();
    }
    commitWorkspace(
      workspace,
      offer ? { message: offer.message, undo: restoreSnapshot } : null
    );
  }

  const store = createStore<ProjectState>()((set) => ({
    workspace: document.initialValue,
    project: getOpenProject(document.initialValue),
    storageProblem: document.problem,
    lastEdit: null,
    editWorkspace,
    editProject: (action, undo) => editWorkspace(editOpenProject(action), undo),
    dismissStorageProblem: () => set({ storageProblem: null }),
  }));
  return store;
}

export const {
  Provider: ProjectProvider,
  useApi: useProjectApi,
  useSelector: useProject,
} = createStoreContext<ProjectState>('project');

/** The transmitter. */
export function useActiveSite(): Site | undefined {
  return useProject((state) => findActiveSite(state.project));
}

export function useHasTransmitter(): boolean {
  return useProject((state) => state.project.activeSiteId !== null);
}
