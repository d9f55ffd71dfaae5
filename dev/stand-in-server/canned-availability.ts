import {
  AVAILABILITY_TARGETS_PERCENT,
  computeMarginDb,
  type LinkRequest,
  type LinkResponse,
  SECONDS_PER_YEAR,
} from '@ridgelink/protocol';

import type { StandInBehavior } from './behavior';
import { hasCapability } from './capabilities';

/** The outage falls tenfold for each 10 dB, so a margin of 30 dB gives 99.95 %. */
const OUTAGE_AT_ZERO_MARGIN_PERCENT = 50;
const RAIN_SHARE = 0.25;

export function createCannedAvailability(
  { receiver, model }: LinkRequest,
  rxDbm: number,
  behavior: StandInBehavior
): Pick<LinkResponse, 'availability' | 'availabilityCause' | 'fadeMargin'> {
  const isRequested = model.model === 'p530' && Boolean(model.climate);
  if (!isRequested || !hasCapability(behavior, 'availability')) return {};
  if (behavior.availabilityCause) {
    return { availabilityCause: behavior.availabilityCause };
  }

  const marginDb = computeMarginDb(rxDbm, receiver.sensitivityDbm);
  const fadeMargin = {
    availableDb: marginDb,
    required: AVAILABILITY_TARGETS_PERCENT.map((percent) => ({
      percent,
      marginDb:
        10 * Math.log10(OUTAGE_AT_ZERO_MARGIN_PERCENT / (100 - percent)),
    })),
  };
  if (marginDb <= 0) {
    return {
      fadeMargin,
      availabilityCause: 'The link has no margin even in clear weather.',
    };
  }
  const outagePercent = OUTAGE_AT_ZERO_MARGIN_PERCENT * 10 ** (-marginDb / 10);
  const outageS = (outagePercent / 100) * SECONDS_PER_YEAR;
  return {
    fadeMargin,
    availability: {
      percent: 100 - outagePercent,
      multipathOutageS: outageS * (1 - RAIN_SHARE),
      rainOutageS: outageS * RAIN_SHARE,
    },
  };
}
