import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { describeFrequency } from '@/core/units/frequency';
import { formatQuantity } from '@/core/units/quantity';
import type { Project } from '@/features/project/domain/project';
import {
  formatSiteCount,
  getProjectLabel,
} from '@/features/project/presentation/project-texts';

interface ProjectRowProps {
  readonly project: Project;
  readonly isOpen: boolean;
  readonly onPress: () => void;
}

export function ProjectRow({ project, isOpen, onPress }: ProjectRowProps) {
  const name = getProjectLabel(project);
  const detail = [
    formatSiteCount(project.sites.length),
    formatQuantity(describeFrequency(project.propagation.freqMHz)),
  ].join(' · ');
  return (
    <Touchable
      aria-label={t('openProjectLabel', { name })}
      aria-selected={isOpen}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name="project" color={isOpen ? 'accent' : 'textSecondary'} />
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{name}</AppText>
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {isOpen && <Icon name="check" color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  texts: { flex: 1 },
});
