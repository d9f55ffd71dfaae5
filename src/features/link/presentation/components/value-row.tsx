import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/row';
import { spacing } from '@/core/theme/tokens';

import type { LabelledValue } from '../link-texts';

interface ValueRowProps extends LabelledValue {
  readonly isTotal?: boolean;
}

export function ValueRow({ label, value, isTotal = false }: ValueRowProps) {
  return (
    <Row label={label} labelVariant={isTotal ? 'bodyStrong' : 'body'}>
      <AppText
        selectable
        style={styles.value}
        variant={isTotal ? 'bodyStrong' : 'value'}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Keeps a value that wraps below its label clear of the separator.
  value: { paddingVertical: spacing.xs },
});
