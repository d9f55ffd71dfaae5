import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { InlineMessage } from './inline-message';

interface ResultNotesProps {
  readonly warnings: readonly string[];
  /** Joined into one paragraph. `false` entries are omitted. */
  readonly sentences: readonly (string | false)[];
}

/** The warnings and the explanation below a result. */
export function ResultNotes({ warnings, sentences }: ResultNotesProps) {
  return (
    <View style={styles.notes}>
      {warnings.map((warning) => (
        <InlineMessage key={warning} tone="warning" text={warning} />
      ))}
      <AppText variant="label" color="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
