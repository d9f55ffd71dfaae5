import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n/translate';
import { spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { ButtonGroup } from './button-group';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { IconButton } from './icon-button';
import { Touchable } from './touchable';

interface ResultRowProps {
  readonly icon: IconName;
  readonly title: string;
  readonly detail: string;
  /** What a press does, for screen readers. */
  readonly pressLabel: string;
  readonly onPress: () => void;
  readonly isExpanded: boolean;
  readonly onToggle: () => void;
  /** Buttons, shown while the row is expanded. */
  readonly children: ReactNode;
}

/** A search result with a main action and further ones. */
export function ResultRow({
  icon,
  title,
  detail,
  pressLabel,
  onPress,
  isExpanded,
  onToggle,
  children,
}: ResultRowProps) {
  return (
    <View testID="result-row">
      <View style={styles.header}>
        <Touchable
          aria-label={pressLabel}
          onPress={onPress}
          style={styles.main}
        >
          <IconBadge
            icon={icon}
            size="medium"
            color="textSecondary"
            background="field"
          />
          <View style={styles.texts}>
            <AppText variant="bodyMedium" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="label" color="textSecondary" numberOfLines={2}>
              {detail}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={isExpanded ? 'chevronUp' : 'chevronDown'}
          color="textSecondary"
          label={t('searchMoreActions', { name: title })}
          onPress={onToggle}
        />
      </View>
      {isExpanded && (
        <ButtonGroup style={styles.actions}>{children}</ButtonGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  texts: { flex: 1 },
  actions: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
