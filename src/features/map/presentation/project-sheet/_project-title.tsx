import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { compactFontScale, sizes, spacing } from '@/core/theme/tokens';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { useProject } from '@/features/project/presentation/project-store';
import { getProjectLabel } from '@/features/project/presentation/project-texts';

/** The project's name, which opens the project menu. */
export function ProjectTitle({ subtitle }: { readonly subtitle: string }) {
  const name = useProject((state) => getProjectLabel(state.project));
  const openPanel = usePanels((state) => state.openPanel);
  return (
    <Touchable
      aria-label={t('projectMenuLabel', { name })}
      accessibilityHint={subtitle}
      onPress={() => openPanel({ type: 'projectMenu' })}
      style={styles.target}
    >
      <View style={styles.name}>
        <AppText
          variant="heading"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={compactFontScale}
        >
          {name}
        </AppText>
        <View>
          <Icon name="chevronDown" color="textSecondary" />
        </View>
      </View>
      <AppText
        variant="label"
        color="textSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={compactFontScale}
      >
        {subtitle}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
