import { useState } from 'react';

import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';

import { SiteNameDialog } from './site-name-dialog';

export function SaveSiteButton() {
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      <Button
        icon="bookmarkAdd"
        appearance="neutral"
        label={t('saveSite')}
        onPress={() => setIsNaming(true)}
      />
      {isNaming && <SiteNameDialog onClose={() => setIsNaming(false)} />}
    </>
  );
}
