import { ActivityIndicator } from 'react-native';

import { Button } from '@/core/components/button';
import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { usePalette } from '@/core/theme/use-theme';
import { FittedPanelSheet } from '@/features/panels/presentation/fitted-panel-sheet';

import { type ImportOrigin, useImport } from '../import-store';

interface ReadingSheetProps {
  readonly origin: ImportOrigin;
  readonly onClose: () => void;
}

export function ReadingSheet({ origin, onClose }: ReadingSheetProps) {
  const palette = usePalette();
  const resetImport = useImport((state) => state.resetImport);
  return (
    <FittedPanelSheet
      title={t('importTitle', { name: origin.label })}
      onClose={onClose}
    >
      <Section>
        <Row label={t('importReading')}>
          <ActivityIndicator color={palette.textSecondary} aria-hidden />
        </Row>
      </Section>
      <Button appearance="neutral" label={t('cancel')} onPress={resetImport} />
    </FittedPanelSheet>
  );
}
