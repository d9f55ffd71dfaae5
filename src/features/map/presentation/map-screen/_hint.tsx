import { METRES_PER_MILE } from '@ridgelink/protocol';
import { StyleSheet } from 'react-native';

import { Callout } from '@/core/components/callout';
import { FloatingPanel } from '@/core/components/floating-panel';
import { t } from '@/core/i18n/translate';
import { formatDistance } from '@/core/units/length';
import { useCoverage } from '@/features/coverage/presentation/coverage-store';
import {
  useHasTransmitter,
  useLengthSystem,
  usePreferences,
} from '@/features/preferences/presentation/preferences-store';

/** The next step, shown instead of the legend until there is coverage. */
export function Hint() {
  const system = useLengthSystem();
  const hasTransmitter = useHasTransmitter();
  const rangeMi = usePreferences((state) => state.radio.transmitter.rangeMi);
  const isComputing = useCoverage((state) => state.status === 'computing');

  return (
    <FloatingPanel style={styles.panel}>
      {!hasTransmitter && (
        <Callout
          icon="tower"
          title={t('hintPlaceTitle')}
          text={t('hintPlaceText')}
        />
      )}
      {hasTransmitter && !isComputing && (
        <Callout
          icon="radar"
          title={t('hintComputeTitle')}
          text={t('hintComputeText')}
        />
      )}
      {isComputing && (
        <Callout
          icon="radar"
          title={t('hintSweepingTitle')}
          text={t('hintSweepingText', {
            range: formatDistance(rangeMi * METRES_PER_MILE, system),
          })}
        />
      )}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
