import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/core/components/section';
import { opacities, spacing } from '@/core/theme/tokens';

import { type ChartWindow, createFullWindow } from '../../domain/chart-window';
import type { LinkResult } from '../../domain/link-result';
import { useLinkApi } from '../link-store';
import { useIsLinkStale } from '../use-open-link';
import { ChartKey } from './_chart-key';
import { CursorReadout } from './_cursor-readout';
import { createCursorStore } from './_cursor-store';
import { ProfileChart } from './_profile-chart';
import { ZoomBar } from './_zoom-bar';

/** The chart and the readout that share a cursor. */
export function ProfileInspector({ result }: { readonly result: LinkResult }) {
  const link = useLinkApi();
  const isStale = useIsLinkStale();
  const { analysis } = result;
  const cursor = useMemo(
    () => createCursorStore(analysis, link.getState().cursorIndex),
    [analysis, link]
  );
  // The zoom survives a new budget of the same path, as after a mast is dragged.
  const [window, setWindow] = useState<ChartWindow>(() =>
    createFullWindow(analysis.distanceM)
  );
  const chartProps = { window, cursor, onWindowChange: setWindow };

  return (
    <View style={[styles.column, isStale && styles.stale]}>
      <Section>
        <View>
          <ProfileChart result={result} {...chartProps} />
          <ChartKey result={result} />
        </View>
        <ZoomBar analysis={analysis} {...chartProps} />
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
