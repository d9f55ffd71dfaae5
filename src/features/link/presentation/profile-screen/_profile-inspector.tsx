import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/core/components/section';
import { opacities, spacing } from '@/core/theme/tokens';

import type { LinkResult } from '../../domain/link-result';
import { useLinkApi } from '../link-store';
import { useIsLinkStale } from '../use-open-link';
import { ChartKey } from './_chart-key';
import { CursorReadout } from './_cursor-readout';
import { createCursorStore } from './_cursor-store';
import { ProfileChart } from './_profile-chart';

/** The chart and the readout that share a cursor. */
export function ProfileInspector({ result }: { readonly result: LinkResult }) {
  const link = useLinkApi();
  const isStale = useIsLinkStale();
  const { analysis } = result;
  const cursor = useMemo(
    () => createCursorStore(analysis, link.getState().cursorIndex),
    [analysis, link]
  );

  return (
    <View style={[styles.column, isStale && styles.stale]}>
      <Section>
        <View>
          <ProfileChart result={result} cursor={cursor} />
          <ChartKey verdict={result.verdict} />
        </View>
      </Section>
      <Section>
        <CursorReadout analysis={analysis} cursor={cursor} />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  stale: { opacity: opacities.stale },
});
