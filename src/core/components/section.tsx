import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing, strokes } from '../theme/tokens';
import { createThemedStyles } from '../theme/use-theme';
import { AppText } from './app-text';

interface SectionProps {
  readonly title?: string;
  readonly footer?: string;
  readonly children: ReactNode;
}

/** A titled card with a separator between its children. */
export function Section({ title, footer, children }: SectionProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title && (
        <AppText
          role="heading"
          variant="labelStrong"
          color="textSecondary"
          style={styles.inset}
        >
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer && (
        <AppText variant="label" color="textSecondary" style={styles.inset}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.lg },
  card: {
    borderRadius: radii.card,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  separator: {
    height: strokes.thin,
    marginLeft: spacing.lg,
    backgroundColor: palette.separator,
  },
}));
