import { err, type Result } from 'neverthrow';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { RowMessage } from '@/core/components/inline-message';
import { Row } from '@/core/components/row';
import { type Message, t, translateMessage } from '@/core/i18n/translate';
import { useServices } from '@/core/services/services-context';
import type { UserFile } from '@/core/services/user-files';
import type { PatternFile } from '@/features/project/domain/parameter-declaration';

import {
  MAX_PATTERN_FILE_SIZE_MB,
  type ParsedPatternFile,
  parsePatternFile,
} from '../../domain/pattern-file';
import { useForm } from '../form/form-context';

interface PatternFileRowProps {
  readonly file: PatternFile | null;
  /** `gainDbi` is null if the file states none. */
  readonly onLoad: (file: PatternFile, gainDbi: number | null) => void;
}

async function readPatternFile(
  userFile: UserFile
): Promise<Result<ParsedPatternFile, Message>> {
  const bytes = await userFile.readBytes(MAX_PATTERN_FILE_SIZE_MB * 1e6);
  return bytes
    ? parsePatternFile(new TextDecoder().decode(bytes))
    : err({
        key: 'patternFileTooLarge',
        values: { limit: MAX_PATTERN_FILE_SIZE_MB },
      });
}

export function PatternFileRow({ file, onLoad }: PatternFileRowProps) {
  const { files } = useServices();
  const { resetTypedTexts } = useForm();
  const [notice, setNotice] = useState<{
    tone: 'error' | 'warning';
    message: Message;
  } | null>(null);

  async function chooseFile() {
    const userFile = await files.pickFile();
    if (!userFile) return;
    const parsed = await readPatternFile(userFile);
    if (parsed.isErr())
      return setNotice({ tone: 'error', message: parsed.error });

    const { gainDbi, ...planes } = parsed.value;
    onLoad(
      { name: userFile.name ?? t('antennaKind.table'), ...planes },
      gainDbi
    );
    resetTypedTexts();
    setNotice(
      gainDbi === null
        ? { tone: 'warning', message: { key: 'patternFileNoGain' } }
        : null
    );
  }

  const reportFailure = () =>
    setNotice({ tone: 'error', message: { key: 'patternFileUnreadable' } });
  return (
    <View>
      <Row
        label={file?.name ?? t('patternFileNone')}
        labelColor={file ? 'text' : 'textSecondary'}
      >
        <Button
          label={t(file ? 'patternFileReplace' : 'patternFileChoose')}
          onPress={() => chooseFile().catch(reportFailure)}
        />
      </Row>
      {notice && (
        <RowMessage
          tone={notice.tone}
          text={translateMessage(notice.message)}
        />
      )}
    </View>
  );
}
