import { StyleSheet, View } from 'react-native';

import { PickerRow } from '@/core/components/picker-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { canTalkBack } from '@/features/coverage/domain/direction';
import { DirectionControl } from '@/features/coverage/presentation/direction-control';
import type { Site } from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { listServingSites, resolveSource } from '../../domain/route-request';
import type { RouteView } from '../../domain/route-view';
import { useRoutes } from '../route-store';

const ALL_SITES = 'all';

/** The site and the direction, where there is a choice. The heat map has the same direction. */
export function SourceSection({ view }: { readonly view: RouteView }) {
  const project = useProject((state) => state.project);
  const setSource = useRoutes((state) => state.setSource);
  const sites = listServingSites(project);
  const sourceSites = resolveSource(project, view.source);
  const hasTalkBack = sourceSites.some((site) => canTalkBack(project, site));
  if (view.refusal === 'invalid-length' || (sites.length < 2 && !hasTalkBack))
    return null;

  return (
    <Section>
      {sites.length > 1 && (
        <PickerRow<Site | typeof ALL_SITES>
          label={t('routeSource')}
          options={[ALL_SITES, ...sites]}
          value={sourceSites.length > 1 ? ALL_SITES : sourceSites[0]}
          getOptionLabel={(option) =>
            option === ALL_SITES
              ? t('routeSourceAll', { count: sites.length })
              : getSiteLabel(option)
          }
          onChange={(option) =>
            setSource(
              option === ALL_SITES
                ? { type: 'all' }
                : { type: 'site', siteId: option.id }
            )
          }
        />
      )}
      {hasTalkBack && (
        <View style={styles.directions}>
          <DirectionControl />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  directions: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
