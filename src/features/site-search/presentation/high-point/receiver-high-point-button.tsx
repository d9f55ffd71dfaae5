import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { useLink } from '@/features/link/presentation/link-store';
import { usePanels } from '@/features/panels/presentation/panel-store';

/** For the link sheet. Nothing for a link between two sites, whose callouts have the action. */
export function ReceiverHighPointButton() {
  const hasReceiverPin = useLink((state) => state.selection?.type === 'tap');
  const openPanel = usePanels((state) => state.openPanel);
  if (!hasReceiverPin) return null;
  return (
    <Button
      appearance="neutral"
      icon="mountain"
      label={t('highPointTile')}
      accessibilityLabel={t('highPointReceiver')}
      onPress={() => openPanel({ type: 'highPoint', siteId: null })}
    />
  );
}
