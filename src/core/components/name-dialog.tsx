import type { Result } from 'neverthrow';
import { useState } from 'react';

import { type Message, t, translateMessage } from '../i18n/translate';
import { radii, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/use-theme';
import { AppText } from './app-text';
import { Button } from './button';
import { Dialog } from './dialog';
import { InlineMessage } from './inline-message';
import { TextField } from './text-field';

interface NameDialogProps {
  readonly title: string;
  readonly description?: string;
  readonly fieldLabel: string;
  readonly initialName?: string;
  readonly validateName: (text: string) => Result<string, Message>;
  /** Called with the valid name, before `onClose`. */
  readonly onSubmit: (name: string) => void;
  readonly onClose: () => void;
}

export function NameDialog({
  title,
  description,
  fieldLabel,
  initialName = '',
  validateName,
  onSubmit,
  onClose,
}: NameDialogProps) {
  const styles = useStyles();
  const [text, setText] = useState(initialName);
  const name = validateName(text);

  function submitName() {
    if (name.isErr()) return;
    onSubmit(name.value);
    onClose();
  }

  return (
    <Dialog
      title={title}
      onCancel={onClose}
      buttons={
        <>
          <Button appearance="neutral" label={t('cancel')} onPress={onClose} />
          <Button
            appearance="filled"
            label={t('save')}
            isDisabled={name.isErr()}
            onPress={submitName}
          />
        </>
      }
    >
      {description && (
        <AppText variant="detail" color="textSecondary">
          {description}
        </AppText>
      )}
      <TextField
        autoFocus
        selectTextOnFocus
        aria-label={fieldLabel}
        placeholder={fieldLabel}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        style={styles.input}
      />
      {name.isErr() && text !== '' && (
        <InlineMessage tone="error" text={translateMessage(name.error)} />
      )}
    </Dialog>
  );
}

const useStyles = createThemedStyles((palette) => ({
  input: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: palette.field,
  },
}));
