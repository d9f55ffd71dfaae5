import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/core/components/icon-button';
import { InlineMessage } from '@/core/components/inline-message';
import { SheetScrollView } from '@/core/components/sheet-scroll-view';
import { t } from '@/core/i18n/translate';
import { siteSearch } from '@/core/theme/tokens';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { PanelSheet } from '@/features/panels/presentation/panel-sheet';
import { usePanels } from '@/features/panels/presentation/panel-store';

import {
  describeOtherFrequency,
  describeQuery,
  describeResult,
} from '../search-texts';
import { useSiteSearch } from '../site-search-store';
import { useSearchPlan, useSearchResult } from '../use-search-plan';
import { CandidateList } from './_candidate-list';
import { PlaceChips } from './_place-chips';
import { SearchStatus } from './_search-status';
import { useSearchFraming } from './_use-search-framing';

/** Find a site, Find a relay and Find the next site. While it is open, a tap on the map adds a place. */
export function SiteSearchSheet({ onClose }: { readonly onClose: () => void }) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const system = useLengthSystem();
  const openPanel = usePanels((state) => state.openPanel);
  const showSubject = usePanels((state) => state.showSubject);
  const { query, cancelSearch } = useSiteSearch((state) => state);
  const searchPlan = useSearchPlan();
  const { result, isStale } = useSearchResult(searchPlan);
  const otherFrequencyText = describeOtherFrequency(searchPlan);
  useSearchFraming(searchPlan, result);

  function closeSearch() {
    cancelSearch();
    onClose();
    if (query.purpose === 'relay') showSubject({ type: 'link' });
  }

  return (
    <PanelSheet
      title={t(`findTitle.${query.purpose}`)}
      subtitle={
        result && !isStale
          ? describeResult(query.purpose, result, system)
          : describeQuery(query.purpose, searchPlan)
      }
      headerActions={
        <IconButton
          icon="sliders"
          background="control"
          label={t('findOptionsTitle')}
          onPress={() => openPanel({ type: 'siteSearchOptions' })}
        />
      }
      // A height that followed the content would move the map between two taps.
      preferredHeight={
        result
          ? window.height * siteSearch.resultHeightFraction
          : siteSearch.queryHeight * window.fontScale + insets.bottom
      }
      onClose={closeSearch}
    >
      {query.purpose !== 'relay' && <PlaceChips searchPlan={searchPlan} />}
      <SheetScrollView testID="site-search">
        {otherFrequencyText && (
          <InlineMessage tone="warning" text={otherFrequencyText} />
        )}
        {(!result || isStale) && <SearchStatus searchPlan={searchPlan} />}
        {result && <CandidateList result={result} isStale={isStale} />}
      </SheetScrollView>
    </PanelSheet>
  );
}
