import { StyleSheet, View } from 'react-native';

import { Callout } from '@/core/components/callout';
import { InlineMessage } from '@/core/components/inline-message';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { opacities, spacing } from '@/core/theme/tokens';

import type { SearchResult } from '../../domain/search-result';
import { listSearchWarnings } from '../search-texts';
import { useSiteSearch } from '../site-search-store';
import { CandidateButtons } from './_candidate-buttons';
import { CandidateRow } from './_candidate-row';
import { HopList } from './_hop-list';

interface CandidateListProps {
  readonly result: SearchResult;
  readonly isStale: boolean;
}

export function CandidateList({ result, isStale }: CandidateListProps) {
  const { selectedIndex, leadingIndex, selectCandidate } = useSiteSearch(
    (state) => state
  );
  const selected = result.candidates[selectedIndex];
  if (!selected && isStale) return null;

  const entries = [...result.candidates.entries()];
  entries.unshift(...entries.splice(leadingIndex, 1));
  const warnings = listSearchWarnings(result).map((warning) => (
    <InlineMessage key={warning} tone="warning" text={warning} />
  ));
  // The warnings lead when the best candidate leaves a place out, since they may say why.
  const isComplete = result.candidates[0]?.unreachedHops.length === 0;

  return (
    <View style={[styles.column, isStale && styles.stale]}>
      {!isComplete && warnings}
      {selected ? (
        <Section footer={t('findAccessNote')}>
          {entries.map(([index, candidate]) => (
            <View key={index}>
              <CandidateRow
                result={result}
                candidate={candidate}
                rank={index + 1}
                isSelected={candidate === selected}
                onPress={() => selectCandidate(index)}
              />
              {/* The links of a stale candidate would differ from the margins shown. */}
              {candidate === selected && !isStale && (
                <CandidateButtons result={result} candidate={candidate} />
              )}
            </View>
          ))}
        </Section>
      ) : (
        <Section>
          <Callout
            icon="searchEmpty"
            title={t('findEmptyTitle')}
            text={t('findEmptyText')}
          />
        </Section>
      )}
      {isComplete && warnings}
      {selected && selected.hops.length > 1 && (
        <HopList rank={selectedIndex + 1} hops={selected.hops} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  stale: { opacity: opacities.stale },
});
