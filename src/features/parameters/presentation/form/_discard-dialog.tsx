import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { t } from '@/core/i18n/translate';

interface DiscardDialogProps {
  readonly onDiscard: () => void;
  readonly onCancel: () => void;
}

export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps) {
  return (
    <Dialog
      title={t('discardTitle')}
      onCancel={onCancel}
      buttons={
        <>
          <Button
            appearance="neutral"
            label={t('keepEditing')}
            onPress={onCancel}
          />
          <Button
            appearance="destructive"
            label={t('discard')}
            onPress={onDiscard}
          />
        </>
      }
    >
      <AppText color="textSecondary">{t('discardText')}</AppText>
    </Dialog>
  );
}
