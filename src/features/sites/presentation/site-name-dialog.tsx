import { err } from 'neverthrow';

import { NameDialog } from '@/core/components/name-dialog';
import { t } from '@/core/i18n/translate';
import { validateSiteName } from '@/features/project/domain/names';
import {
  countFreeSiteSlots,
  listSiteNames,
  type Site,
} from '@/features/project/domain/project';
import { renameSite } from '@/features/project/domain/project-actions';
import { useProject } from '@/features/project/presentation/project-store';

import { SITE_LIMIT_MESSAGE, suggestSiteName } from './use-add-site';

interface SiteNameDialogProps {
  readonly site: Site;
  readonly onClose: () => void;
}

export function SiteNameDialog({ site, onClose }: SiteNameDialogProps) {
  const { project, editProject } = useProject((state) => state);
  const isUnnamed = site.name === null;
  const takenNames = listSiteNames(project).filter(
    (name) => name !== site.name
  );

  return (
    <NameDialog
      title={t(isUnnamed ? 'nameSite' : 'renameSite')}
      description={isUnnamed ? t('nameSiteText') : undefined}
      fieldLabel={t('siteName')}
      initialName={site.name ?? suggestSiteName(project)}
      validateName={(text) =>
        isUnnamed && countFreeSiteSlots(project) <= 0
          ? err(SITE_LIMIT_MESSAGE)
          : validateSiteName(text, takenNames)
      }
      onSubmit={(name) => editProject(renameSite(site.id, name))}
      onClose={onClose}
    />
  );
}
