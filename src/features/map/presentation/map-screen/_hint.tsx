import { StyleSheet } from 'react-native';

import { Callout } from '@/core/components/callout';
import { FloatingPanel } from '@/core/components/floating-panel';
import { t } from '@/core/i18n/translate';
import { formatDistance } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { useIsComputing } from '@/features/coverage/presentation/coverage-store';
import { getActiveSetup } from '@/features/project/domain/project';
import {
  useHasTransmitter,
  useProject,
} from '@/features/project/presentation/project-store';

/** The next step, shown instead of the legend until there is coverage. */
export function Hint() {
  const system = useLengthSystem();
  const hasTransmitter = useHasTransmitter();
  const rangeM = useProject((state) => getActiveSetup(state.project).rangeM);
  const isComputing = useIsComputing();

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
            range: formatDistance(rangeM, system),
          })}
        />
      )}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
