import { useState } from 'react';

import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { useActiveSite } from '@/features/project/presentation/project-store';

import { SiteNameDialog } from './site-name-dialog';

export function NameSiteButton() {
  const [isNaming, setIsNaming] = useState(false);
  const site = useActiveSite();
  if (site?.name !== null) return null;

  return (
    <>
      <Button
        icon="bookmarkAdd"
        appearance="neutral"
        label={t('nameSite')}
        onPress={() => setIsNaming(true)}
      />
      {isNaming && (
        <SiteNameDialog site={site} onClose={() => setIsNaming(false)} />
      )}
    </>
  );
}
