import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { InlineMessage } from '@/core/components/inline-message';
import { t, translateMessage } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { countFreeSiteSlots } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';

import { SITE_LIMIT_MESSAGE } from './use-add-site';

/** In a full project, the limit takes its place. */
export function AddSitesButton() {
  const isFull = useProject(({ project }) => countFreeSiteSlots(project) <= 0);
  const openPanel = usePanels((state) => state.openPanel);
  return isFull ? (
    <InlineMessage
      tone="warning"
      text={translateMessage(SITE_LIMIT_MESSAGE)}
      style={styles.message}
    />
  ) : (
    <Button
      appearance="filled"
      icon="add"
      label={t('addSites')}
      onPress={() => openPanel({ type: 'addSites' })}
    />
  );
}

const styles = StyleSheet.create({
  message: { width: '100%', paddingVertical: spacing.xs },
});
