import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Icon } from '@/core/components/icon';
import { Row } from '@/core/components/row';
import { Section } from '@/core/components/section';
import { StaleTag } from '@/core/components/stale-tag';
import { StatusRow } from '@/core/components/status-row';
import { t } from '@/core/i18n/translate';
import { formatAntennaHeight } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { usePanels } from '@/features/panels/presentation/panel-store';

import type { SearchPlan } from '../../domain/search-plan';
import { formatRadius } from '../radius-control';
import { RequestStatus } from '../request-status';
import { describeProgress } from '../search-texts';
import { useSiteSearch } from '../site-search-store';
import { SearchProgress } from './_search-progress';

interface SearchStatusProps {
  readonly searchPlan: SearchPlan;
}

/** What stands between the query and a current result. */
export function SearchStatus({ searchPlan }: SearchStatusProps) {
  const { query, request, result, runSearch, cancelSearch } = useSiteSearch(
    (state) => state
  );
  const isByArea = searchPlan.places.length === 0;
  const searchLabel = t(result ? 'findSearchAgain' : 'findSearch');
  const searchButton = (
    <Button
      appearance={isByArea ? 'tinted' : 'filled'}
      icon="search"
      label={isByArea ? t('findSearchByArea') : searchLabel}
      isDisabled={searchPlan.area === null}
      onPress={runSearch}
    />
  );

  return (
    <RequestStatus
      request={request}
      progress={
        <SearchProgress
          description={describeProgress(query.purpose, searchPlan)}
          onCancel={cancelSearch}
        />
      }
      unsupportedTitle={t('findUnsupportedTitle')}
      onRetry={runSearch}
    >
      {result ? (
        <StatusRow button={searchButton}>
          <StaleTag />
        </StatusRow>
      ) : (
        <>
          <OptionsRow searchPlan={searchPlan} />
          {searchButton}
        </>
      )}
    </RequestStatus>
  );
}

function OptionsRow({ searchPlan: { setup, area } }: SearchStatusProps) {
  const system = useLengthSystem();
  const openPanel = usePanels((state) => state.openPanel);
  const mast = formatAntennaHeight(setup.station, system);
  return (
    <Section>
      <Row
        label={t('findMast', { mast })}
        labelVariant="detail"
        onPress={() => openPanel({ type: 'siteSearchOptions' })}
      >
        <AppText variant="detail" color="textSecondary">
          {area
            ? t('findWithin', { radius: formatRadius(area.radiusM, system) })
            : t('findNoArea')}
        </AppText>
        <Icon name="chevronRight" color="textSecondary" size="small" />
      </Row>
    </Section>
  );
}
