import { t } from '@/core/i18n/translate';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { summarizeRadio } from '@/features/parameters/presentation/radio-summary';
import { canTransmit } from '@/features/project/domain/parameters';
import { getPropagation, type Site } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';

/** One line with the site's radio values. It names the model only if that is not the project's. */
export function useSiteSummary(site: Site): string {
  const settings = useSettings((state) => state.settings);
  const propagation = useProject(({ project }) =>
    getPropagation(project, site)
  );
  const projectModel = useProject(({ project }) => project.propagation.model);
  const parts = summarizeRadio(site.station, propagation, settings);
  return [
    ...(site.isVisible ? [] : [t('siteHidden')]),
    ...(canTransmit(site.station) ? [] : [t('siteReceivesOnly')]),
    ...(propagation.model === projectModel ? parts.slice(0, -1) : parts),
  ].join(' · ');
}
