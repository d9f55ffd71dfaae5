import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { t } from '@/core/i18n/translate';

import { useProject } from './project-store';

/** Says at launch why the stored projects are not shown. */
export function StorageProblemDialog() {
  const problem = useProject((state) => state.storageProblem);
  const dismissProblem = useProject((state) => state.dismissStorageProblem);
  if (!problem) return null;

  return (
    <Dialog
      title={t('storageProblemTitle')}
      onCancel={dismissProblem}
      buttons={
        <Button
          appearance="filled"
          label={t('storageProblemContinue')}
          onPress={dismissProblem}
        />
      }
    >
      <AppText color="textSecondary">{t(`storageProblem.${problem}`)}</AppText>
    </Dialog>
  );
}
