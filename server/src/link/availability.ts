import {
  AVAILABILITY_TARGETS_PERCENT,
  CLIMATE_FIGURES,
  computeMarginDb,
  type LinkRequest,
  type LinkResponse,
  LOSS_NAMES,
  METERS_PER_KILOMETER,
  type PathClass,
  RAIN_RATES_MM_H,
  roundToDecimals,
  SECONDS_PER_YEAR,
} from '@ridgelink/protocol';

import { formatDistance, formatNumber } from '../format-quantity';
import {
  computeOccurrencePercent,
  type MultipathPath,
} from '../propagation/p530/multipath';
import {
  computeOutage,
  findRequiredMarginDb,
  type PathFading,
} from '../propagation/p530/outage';
import type { LinkBudget } from './link-budget';
import { getLossDb } from './loss-rows';
import type { Radial } from './loss-term';
import { computeVariantBudget } from './variant-budget';

/** Above this frequency rain sets the availability, so a rate of 0 cannot be taken at its word. */
const RAIN_LIMITED_FREQ_MHZ = 10_000;

// The range of ITU-R P.530-19, sections 2.3 and 2.4.
const MIN_FREQ_GHZ = 0.45;
const MIN_FREQ_DISTANCE_PRODUCT_GHZ_KM = 15;
const MAX_MULTIPATH_FREQ_GHZ = 45;
const MIN_MULTIPATH_DISTANCE_KM = 5;
const MAX_MULTIPATH_DISTANCE_KM = 300;
const MAX_OCCURRENCE_PERCENT = 2000;
const MIN_SIGNIFICANT_RAIN_FREQ_GHZ = 5;
const MAX_RAIN_DISTANCE_KM = 60;
const MAX_RAIN_PERCENT = 1;

const DEFAULT_RAIN_WARNING = `No rain rate was given, so the availability assumes temperate rain of ${RAIN_RATES_MM_H.temperate} mm/h.`;

interface ComputedLink {
  readonly radial: Radial;
  readonly budget: LinkBudget;
  readonly pathClass: PathClass;
}

type AvailabilityFields = Pick<
  LinkResponse,
  'availability' | 'availabilityCause' | 'fadeMargin'
>;

/** Empty unless the request is for `p530` with a climate. */
export function computeAvailabilityFields(
  request: LinkRequest,
  { radial, budget, pathClass }: ComputedLink
): AvailabilityFields {
  const { model, climate } = request.model;
  if (model !== 'p530' || !climate) return {};
  if (pathClass !== 'los') {
    return { availabilityCause: 'Availability needs a clear line of sight.' };
  }

  const path = describePath(request, radial, budget);
  const rainBudget = usesDefaultRain(request)
    ? computeVariantBudget(request, radial, {
        rainRateMmH: RAIN_RATES_MM_H.temperate,
      })
    : budget;
  const fading: PathFading = {
    occurrencePercent: computeOccurrencePercent(
      path,
      typeof climate === 'string' ? CLIMATE_FIGURES[climate] : climate
    ),
    rain: {
      freqGHz: path.freqGHz,
      referenceLossDb: getLossDb(rainBudget, LOSS_NAMES.rain),
    },
  };
  const availabilityCause = findRangeCause(path, fading);
  if (availabilityCause) return { availabilityCause };

  const clearWeatherMarginDb = computeMarginDb(
    budget.rxDbm +
      getLossDb(budget, LOSS_NAMES.rain) +
      getLossDb(budget, LOSS_NAMES.reliability),
    request.receiver.sensitivityDbm
  );
  return {
    ...computeAvailability(fading, clearWeatherMarginDb),
    fadeMargin: {
      availableDb: clearWeatherMarginDb,
      required: AVAILABILITY_TARGETS_PERCENT.map((percent) => ({
        percent,
        marginDb: Math.ceil(findRequiredMarginDb(fading, percent) * 10) / 10,
      })),
    },
  };
}

export function listAvailabilityWarnings(request: LinkRequest): string[] {
  return usesDefaultRain(request) ? [DEFAULT_RAIN_WARNING] : [];
}

function usesDefaultRain({ transmitter, model }: LinkRequest): boolean {
  return (
    model.model === 'p530' &&
    Boolean(model.climate) &&
    !model.rainRateMmH &&
    transmitter.freqMHz > RAIN_LIMITED_FREQ_MHZ
  );
}

function describePath(
  { transmitter }: LinkRequest,
  { elevationsM, spacingM }: Radial,
  { txHeightM, rxHeightM }: LinkBudget
): MultipathPath {
  const sampleCount = elevationsM.length;
  return {
    freqGHz: transmitter.freqMHz / 1000,
    distanceKm: (spacingM * (sampleCount - 1)) / METERS_PER_KILOMETER,
    txAltitudeM: elevationsM[0]! + txHeightM,
    rxAltitudeM: elevationsM.at(-1)! + rxHeightM,
    meanTerrainM: elevationsM.reduce((sum, m) => sum + m) / sampleCount,
  };
}

/** A sentence for the user if the path is outside the method's range. */
function findRangeCause(
  { freqGHz, distanceKm }: MultipathPath,
  { occurrencePercent, rain }: PathFading
): string | undefined {
  const formatKm = (km: number) => formatDistance(km * METERS_PER_KILOMETER);
  // Multipath is negligible on a shorter path, so its frequency limits do not matter there.
  const hasMultipath = distanceKm > MIN_MULTIPATH_DISTANCE_KM;
  const minFreqGHz = Math.max(
    MIN_FREQ_GHZ,
    hasMultipath ? MIN_FREQ_DISTANCE_PRODUCT_GHZ_KM / distanceKm : 0
  );
  const hasRain =
    rain.referenceLossDb > 0 && freqGHz >= MIN_SIGNIFICANT_RAIN_FREQ_GHZ;

  if (freqGHz < minFreqGHz) {
    return `On a path of this length, P.530 gives availability from ${formatNumber(Math.ceil(minFreqGHz * 1000))} MHz up.`;
  }
  if (hasMultipath && freqGHz > MAX_MULTIPATH_FREQ_GHZ) {
    return `Above ${MAX_MULTIPATH_FREQ_GHZ} GHz, P.530 gives availability for paths up to ${formatKm(MIN_MULTIPATH_DISTANCE_KM)}.`;
  }
  if (hasRain && distanceKm > MAX_RAIN_DISTANCE_KM) {
    return `With rain, P.530 gives availability for paths up to ${formatKm(MAX_RAIN_DISTANCE_KM)}.`;
  }
  if (distanceKm > MAX_MULTIPATH_DISTANCE_KM) {
    return `P.530 gives availability for paths up to ${formatKm(MAX_MULTIPATH_DISTANCE_KM)}.`;
  }
  if (occurrencePercent >= MAX_OCCURRENCE_PERCENT) {
    return 'This path fades more than P.530 can predict. Shorten it or raise the antennas.';
  }
  return undefined;
}

function computeAvailability(
  fading: PathFading,
  marginDb: number
): AvailabilityFields {
  if (marginDb <= 0) {
    return {
      availabilityCause: 'The link has no margin even in clear weather.',
    };
  }
  const { multipathPercent, rainPercent } = computeOutage(fading, marginDb);
  if (rainPercent > MAX_RAIN_PERCENT) {
    return {
      availabilityCause: `Rain takes this link down for more than ${MAX_RAIN_PERCENT} % of the year, which is beyond P.530's range.`,
    };
  }
  const toSeconds = (percent: number) =>
    roundToDecimals((percent / 100) * SECONDS_PER_YEAR, 1);
  return {
    availability: {
      percent: 100 - multipathPercent - rainPercent,
      multipathOutageS: toSeconds(multipathPercent),
      rainOutageS: toSeconds(rainPercent),
    },
  };
}
