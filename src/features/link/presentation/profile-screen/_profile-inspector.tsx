import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/core/components/button';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { opacities, sizes, spacing } from '@/core/theme/tokens';

import type { LinkResult } from '../../domain/link-result';
import { useLinkApi } from '../link-store';
import { useIsLinkStale } from '../use-open-link';
import { ChartEnds } from './_chart-ends';
import { ChartKey } from './_chart-key';
import { CursorReadout } from './_cursor-readout';
import { createCursorStore } from './_cursor-store';
import { ProfileChart } from './_profile-chart';
import { useChartZoom } from './_use-chart-zoom';
import { ZoomBar } from './_zoom-bar';

interface ProfileInspectorProps {
  readonly result: LinkResult;
  readonly onOpenObstacle: (distanceM: number, toleranceM: number) => void;
}

/** The chart and the readout that share a cursor. */
export function ProfileInspector({
  result,
  onOpenObstacle,
}: ProfileInspectorProps) {
  const link = useLinkApi();
  const isStale = useIsLinkStale();
  const isShortWindow = useWindowDimensions().height < sizes.shortWindowHeight;
  const { analysis } = result;
  // The cursor and the zoom survive a new budget of the same path, as after a mast is dragged.
  const [cursor] = useState(() =>
    createCursorStore(analysis, link.getState().cursorDistanceM)
  );
  const zoom = useChartZoom(analysis.distanceM);

  return (
    <View style={[styles.column, isStale && styles.stale]}>
      <Section>
        <View>
          <ProfileChart
            result={result}
            height={
              isShortWindow
                ? sizes.shortProfileChartHeight
                : sizes.profileChartHeight
            }
            onLongPress={onOpenObstacle}
            zoom={zoom}
            cursor={cursor}
          />
          <ChartEnds />
          {!isShortWindow && <ChartKey result={result} />}
        </View>
        <ZoomBar distanceM={analysis.distanceM} zoom={zoom} cursor={cursor} />
        <CursorReadout analysis={analysis} cursor={cursor} />
      </Section>
      {/* On a short window the readout comes first, so that it is in view during a drag. */}
      {isShortWindow && <ChartKey result={result} />}
      <Button
        appearance="neutral"
        icon="obstacle"
        label={t('addObstacleAtCursor')}
        onPress={() => onOpenObstacle(cursor.getState().distanceM, 0)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  stale: { opacity: opacities.stale },
});
