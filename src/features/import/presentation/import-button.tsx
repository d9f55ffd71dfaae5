import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { usePanels } from '@/features/panels/presentation/panel-store';

export function ImportButton() {
  const openPanel = usePanels((state) => state.openPanel);
  return (
    <Button
      icon="import"
      appearance="neutral"
      label={t('import')}
      onPress={() => openPanel({ type: 'import' })}
    />
  );
}
