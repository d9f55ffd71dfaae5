import { useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { InlineMessage } from '@/core/components/inline-message';
import { TextField } from '@/core/components/text-field';
import { t, translateMessage } from '@/core/i18n/translate';
import { radii, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import type { SavedSite } from '@/features/preferences/domain/preferences';
import { usePreferences } from '@/features/preferences/presentation/preferences-store';

import { isSameName, validateSiteName } from '../domain/site-name';
import { useSiteActions } from './use-site-actions';

interface SiteNameDialogProps {
  /** The site to rename. Without it, the dialog saves the current transmitter. */
  readonly site?: SavedSite;
  readonly onClose: () => void;
}

export function SiteNameDialog({ site, onClose }: SiteNameDialogProps) {
  const styles = useStyles();
  const sites = usePreferences((state) => state.sites);
  const { saveSite, replaceSite, renameSite } = useSiteActions();
  const [text, setText] = useState(site?.name ?? '');
  // Saving under a name in use replaces that site. Renaming to one is an error.
  const takenNames = site
    ? sites.filter((other) => other !== site).map((other) => other.name)
    : [];
  const name = validateSiteName(text, takenNames);
  const replacedSite = site
    ? undefined
    : sites.find((other) => isSameName(other.name, name.unwrapOr('')));

  function submitName() {
    if (name.isErr()) return;
    if (site) renameSite(site, name.value);
    else if (replacedSite) replaceSite(replacedSite);
    else saveSite(name.value);
    onClose();
  }

  return (
    <Dialog
      title={t(site ? 'renameSite' : 'saveSite')}
      onCancel={onClose}
      buttons={
        <>
          <Button appearance="neutral" label={t('cancel')} onPress={onClose} />
          <Button
            appearance="filled"
            label={t(replacedSite ? 'replace' : 'save')}
            isDisabled={name.isErr()}
            onPress={submitName}
          />
        </>
      }
    >
      {!site && (
        <AppText variant="detail" color="textSecondary">
          {t('saveSiteText')}
        </AppText>
      )}
      <TextField
        autoFocus
        selectTextOnFocus
        aria-label={t('siteName')}
        placeholder={t('siteName')}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        style={styles.input}
      />
      {replacedSite && (
        <InlineMessage
          tone="warning"
          text={t('siteWillBeReplaced', { name: replacedSite.name })}
        />
      )}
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
