import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { Callout } from '@/core/components/callout';
import { Section } from '@/core/components/section';
import { SheetScrollView } from '@/core/components/sheet-scroll-view';
import { TextField } from '@/core/components/text-field';
import { t, translateMessage } from '@/core/i18n/translate';
import { compactFontScale, sizes, spacing } from '@/core/theme/tokens';
import { PanelSheet } from '@/features/panels/presentation/panel-sheet';

import { type ImportFailure, useImport } from '../import-store';

interface SourceChooserProps {
  readonly failure: ImportFailure | null;
  readonly onClose: () => void;
}

export function SourceChooser({ failure, onClose }: SourceChooserProps) {
  const { pastedText, setPastedText, readPastedText, pickFile } = useImport(
    (state) => state
  );
  return (
    <PanelSheet
      title={t('import')}
      subtitle={t('importSubtitle')}
      onClose={onClose}
    >
      <SheetScrollView>
        {failure && (
          <Section>
            <Callout
              icon="alert"
              color="failsText"
              background="failsTint"
              title={t('importFailedTitle', {
                name: failure.origin?.label ?? t('importAnyFile'),
              })}
              text={translateMessage(failure.message)}
            />
          </Section>
        )}
        <Button
          appearance="filled"
          icon="file"
          label={t('importChooseFile')}
          onPress={pickFile}
        />
        <Section title={t('importPasteTitle')}>
          <TextField
            multiline
            aria-label={t('importPasteLabel')}
            autoCapitalize="none"
            maxFontSizeMultiplier={compactFontScale}
            placeholder={t('importPastePlaceholder')}
            value={pastedText}
            onChangeText={setPastedText}
            style={styles.field}
          />
        </Section>
        <Button
          label={t('importReadText')}
          isDisabled={pastedText.trim() === ''}
          onPress={() => {
            Keyboard.dismiss();
            void readPastedText();
          }}
        />
      </SheetScrollView>
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  field: {
    height: 2 * sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
