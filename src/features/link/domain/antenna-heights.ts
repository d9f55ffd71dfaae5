import { isInRange, METRES_PER_FOOT } from '@ridgelink/protocol';

import {
  type AntennaHeight,
  LENGTH_UNITS,
  type LengthSystem,
} from '@/core/units/length';
import { CONFIG_LIMITS } from '@/features/preferences/domain/config-limits';
import type { RadioConfig } from '@/features/preferences/domain/preferences';

import type { LinkResult } from './link-result';
import type { ClearanceGoal, LinkEnd } from './path-analysis';

export function getAntennaHeight(
  { transmitter, receiver }: RadioConfig,
  end: LinkEnd
): AntennaHeight {
  return end === 'transmitter'
    ? { heightFt: transmitter.heightFt, reference: transmitter.heightRef }
    : { heightFt: receiver.altitudeFt, reference: receiver.altitudeRef };
}

export function replaceAntennaHeight(
  radio: RadioConfig,
  end: LinkEnd,
  { heightFt, reference }: AntennaHeight
): RadioConfig {
  return end === 'transmitter'
    ? {
        ...radio,
        transmitter: { ...radio.transmitter, heightFt, heightRef: reference },
      }
    : {
        ...radio,
        receiver: {
          ...radio.receiver,
          altitudeFt: heightFt,
          altitudeRef: reference,
        },
      };
}

/** The next whole foot or metre above the height that meets `goal`; null when that exceeds the height limit. */
export function suggestAntennaHeight(
  result: LinkResult,
  end: LinkEnd,
  goal: ClearanceGoal,
  system: LengthSystem
): AntennaHeight | null {
  const current = getAntennaHeight(result.plan.radio, end);
  const requiredM =
    current.heightFt * METRES_PER_FOOT +
    result.analysis.requiredRiseM[goal][end];
  const stepM = LENGTH_UNITS[system].short.metres;
  const heightFt =
    (Math.floor(requiredM / stepM) + 1) * (stepM / METRES_PER_FOOT);
  return isInRange(heightFt, CONFIG_LIMITS.heightFt)
    ? { ...current, heightFt }
    : null;
}

/** Exchanges heights, gains and cable losses. Power and sensitivity stay with their roles. */
export function swapAntennas({
  transmitter,
  receiver,
  model,
}: RadioConfig): RadioConfig {
  return {
    model,
    transmitter: {
      ...transmitter,
      heightFt: receiver.altitudeFt,
      heightRef: receiver.altitudeRef,
      txGainDbi: receiver.rxGainDbi,
      txCableLossDb: receiver.rxCableLossDb,
    },
    receiver: {
      ...receiver,
      altitudeFt: transmitter.heightFt,
      altitudeRef: transmitter.heightRef,
      rxGainDbi: transmitter.txGainDbi,
      rxCableLossDb: transmitter.txCableLossDb,
    },
  };
}
