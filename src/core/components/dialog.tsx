import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';

import { shadows } from '../theme/palettes';
import { radii, sizes, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/use-theme';
import { AppText } from './app-text';
import { ButtonGroup } from './button-group';
import { FieldContainerContext } from './field-container';

interface DialogProps {
  readonly title: string;
  readonly children: ReactNode;
  readonly buttons: ReactNode;
  /** Called by Android's Back button. */
  readonly onCancel: () => void;
}

export function Dialog({ title, children, buttons, onCancel }: DialogProps) {
  const styles = useStyles();
  const [isShown, setIsShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => setIsShown(true)}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.viewport}
        >
          <View style={styles.card}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <FieldContainerContext value={isShown ? 'dialog' : 'openingDialog'}>
              {children}
            </FieldContainerContext>
            <ButtonGroup>{buttons}</ButtonGroup>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  viewport: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  card: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radii.toolbar,
    backgroundColor: palette.card,
    boxShadow: shadows.panel,
  },
}));
