import {
  clampToRange,
  type CoverageRequest,
  LIMITS,
  type NumberRange,
  type Obstacle,
  roundToDecimals,
  selectSupportedOptions,
} from '@ridgelink/protocol';

import { buildAntennaRequest } from './antenna';
import type { ProjectObstacle } from './obstacle';
import { DEFAULT_PROPAGATION, type Station } from './parameters';
import { hasCapability, type Plan, type PropagationServer } from './plan';

/** Removes the floating-point error of a unit conversion, which could otherwise cross a limit. */
function roundIntoRange(value: number, range: NumberRange): number {
  return clampToRange(roundToDecimals(value, 6), range);
}

/** The fields of either end that need a capability. A server would ignore them without saying so. */
function buildStationExtensions(station: Station, server: PropagationServer) {
  const antenna =
    hasCapability(server, 'antenna') &&
    station.antenna &&
    buildAntennaRequest(station.antenna, station.gainDbi);
  return {
    ...(antenna && { antenna }),
    ...(hasCapability(server, 'surroundings') && {
      surroundings: station.surroundings,
    }),
  };
}

function buildObstacleRequest({
  position,
  widthM,
  heightM,
}: ProjectObstacle): Obstacle {
  return { ...position, radiusM: widthM / 2, heightM };
}

function hasReliabilityAllowance({ propagation }: Plan): boolean {
  return (
    propagation.reliabilityPercent !== DEFAULT_PROPAGATION.reliabilityPercent
  );
}

/** Undefined when the plan asks for no availability. */
function selectClimate({ propagation }: Plan) {
  const { model, climate, geoclimaticFactor, refractivityIncreaseN } =
    propagation;
  if (model !== 'p530' || climate === 'none') return undefined;
  return climate === 'figures'
    ? { geoclimaticFactor, refractivityIncreaseN }
    : climate;
}

/** The protocol has no cable loss, so both ends' losses are subtracted from the power. */
export function buildCoverageRequest(plan: Plan): CoverageRequest {
  const { server, transmitter, receiver, propagation } = plan;
  const climate = hasCapability(server, 'availability') && selectClimate(plan);
  const powerDbm =
    transmitter.powerDbm - transmitter.cableLossDb - receiver.cableLossDb;
  return {
    transmitter: {
      lat: plan.transmitterPosition.lat,
      lon: plan.transmitterPosition.lon,
      heightM: roundIntoRange(transmitter.heightM, LIMITS.heightM),
      heightRef: transmitter.heightRef,
      freqMHz: propagation.freqMHz,
      powerDbm: roundIntoRange(powerDbm, LIMITS.powerDbm),
      txGainDbi: transmitter.gainDbi,
      rangeM: roundIntoRange(plan.rangeM, LIMITS.rangeM),
      ...buildStationExtensions(transmitter, server),
    },
    receiver: {
      altitudeM: roundIntoRange(receiver.heightM, LIMITS.heightM),
      altitudeRef: receiver.heightRef,
      rxGainDbi: receiver.gainDbi,
      sensitivityDbm: receiver.sensitivityDbm,
      ...buildStationExtensions(receiver, server),
    },
    model: {
      model: propagation.model,
      ...selectSupportedOptions(propagation),
      ...(climate && { climate }),
    },
    ...(plan.obstacles.length > 0 &&
      hasCapability(server, 'obstacles') && {
        obstacles: plan.obstacles.map(buildObstacleRequest),
      }),
    ...(hasReliabilityAllowance(plan) &&
      hasCapability(server, 'reliability') && {
        reliabilityPercent: propagation.reliabilityPercent,
      }),
  };
}

/** The capabilities that the plan uses and its server lacks, which a result must report. */
export function listMissingCapabilities(plan: Plan) {
  const stations = [plan.transmitter, plan.receiver];
  const usages = [
    {
      capability: 'surroundings',
      isUsed: stations.some(({ surroundings }) => surroundings !== 'open'),
    },
    { capability: 'reliability', isUsed: hasReliabilityAllowance(plan) },
    { capability: 'availability', isUsed: selectClimate(plan) !== undefined },
    {
      capability: 'antenna',
      isUsed: stations.some(({ antenna }) => antenna !== null),
    },
    { capability: 'obstacles', isUsed: plan.obstacles.length > 0 },
  ] as const;
  return usages
    .filter(
      ({ capability, isUsed }) =>
        isUsed && !hasCapability(plan.server, capability)
    )
    .map(({ capability }) => capability);
}

/** Equal for plans that have the same result. A result is stale while its key is not the current one. */
export function createPlanKey(plan: Plan): string {
  // The request holds only the power net of cable loss, but the budget has a row for each loss.
  return JSON.stringify([
    plan.server.url,
    buildCoverageRequest(plan),
    listMissingCapabilities(plan),
    plan.transmitter.cableLossDb,
    plan.receiver.cableLossDb,
  ]);
}

export function isSamePlan(plan: Plan, otherPlan: Plan | null): boolean {
  return otherPlan !== null && createPlanKey(plan) === createPlanKey(otherPlan);
}
