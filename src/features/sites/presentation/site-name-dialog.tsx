import { err } from 'neverthrow';
import { useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { InlineMessage } from '@/core/components/inline-message';
import { TextField } from '@/core/components/text-field';
import { type Message, t, translateMessage } from '@/core/i18n/translate';
import { radii, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import { validateSiteName } from '@/features/project/domain/names';
import {
  countFreeSiteSlots,
  listSiteNames,
  MAX_SITE_COUNT,
  type Site,
} from '@/features/project/domain/project';
import { renameSite } from '@/features/project/domain/project-actions';
import { useProject } from '@/features/project/presentation/project-store';

interface SiteNameDialogProps {
  readonly site: Site;
  readonly onClose: () => void;
}

export function SiteNameDialog({ site, onClose }: SiteNameDialogProps) {
  const styles = useStyles();
  const { project, editProject } = useProject((state) => state);
  const [text, setText] = useState(site.name ?? '');
  const isUnnamed = site.name === null;
  const name =
    isUnnamed && countFreeSiteSlots(project) <= 0
      ? err<string, Message>({
          key: 'siteLimitReached',
          values: { limit: MAX_SITE_COUNT },
        })
      : validateSiteName(
          text,
          listSiteNames(project).filter((other) => other !== site.name)
        );

  function submitName() {
    if (name.isErr()) return;
    editProject(renameSite(site.id, name.value));
    onClose();
  }

  return (
    <Dialog
      title={t(isUnnamed ? 'saveSite' : 'renameSite')}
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
      {isUnnamed && (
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
