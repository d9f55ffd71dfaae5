import {
  clampToRange,
  type CoverageRequest,
  type GeoPoint,
  LIMITS,
  METRES_PER_FOOT,
  METRES_PER_MILE,
  type NumberRange,
  selectSupportedOptions,
} from '@ridgelink/protocol';

import { roundToDecimals } from '@/core/units/format-number';
import { convertPower } from '@/core/units/power';

import type { RadioConfig, SavedSite } from './preferences';

/** Everything that determines a result, apart from the receiver's position. */
export interface Plan {
  readonly serverUrl: string;
  readonly transmitterPosition: GeoPoint;
  readonly radio: RadioConfig;
}

/** Removes the floating-point error of a unit conversion, which could otherwise cross a limit. */
function roundIntoRange(value: number, range: NumberRange): number {
  return clampToRange(roundToDecimals(value, 6), range);
}

/** The protocol has no cable loss, so both ends' losses are subtracted from the power. */
export function buildCoverageRequest({
  transmitterPosition,
  radio,
}: Plan): CoverageRequest {
  const { transmitter, receiver, model } = radio;
  const powerDbm =
    convertPower(transmitter.power, transmitter.powerUnit, 'dBm') -
    transmitter.txCableLossDb -
    receiver.rxCableLossDb;
  return {
    transmitter: {
      lat: transmitterPosition.lat,
      lon: transmitterPosition.lon,
      heightM: roundIntoRange(
        transmitter.heightFt * METRES_PER_FOOT,
        LIMITS.heightM
      ),
      heightRef: transmitter.heightRef,
      freqMHz: transmitter.freqMHz,
      powerDbm: roundIntoRange(powerDbm, LIMITS.powerDbm),
      txGainDbi: transmitter.txGainDbi,
      rangeM: roundIntoRange(
        transmitter.rangeMi * METRES_PER_MILE,
        LIMITS.rangeM
      ),
    },
    receiver: {
      altitudeM: roundIntoRange(
        receiver.altitudeFt * METRES_PER_FOOT,
        LIMITS.heightM
      ),
      altitudeRef: receiver.altitudeRef,
      rxGainDbi: receiver.rxGainDbi,
      sensitivityDbm: receiver.sensitivityDbm,
    },
    model: { model: model.model, ...selectSupportedOptions(model) },
  };
}

function serializePlan(plan: Plan): string {
  // The request holds only the power net of cable loss, but the budget has a row for each loss.
  return JSON.stringify([
    plan.serverUrl,
    buildCoverageRequest(plan),
    plan.radio.transmitter.txCableLossDb,
    plan.radio.receiver.rxCableLossDb,
  ]);
}

/** A result is stale when this is false for its plan and the current one. */
export function isSamePlan(plan: Plan, otherPlan: Plan | null): boolean {
  return otherPlan !== null && serializePlan(plan) === serializePlan(otherPlan);
}

export function isSamePosition(
  position: GeoPoint | null,
  otherPosition: GeoPoint | null
): boolean {
  return (
    position?.lat === otherPosition?.lat && position?.lon === otherPosition?.lon
  );
}

/** The name of a saved site at the plan's position. A site with the plan's parameters has priority. */
export function findSiteName(
  sites: readonly SavedSite[],
  plan: Plan
): string | undefined {
  const candidates = sites.filter(({ position }) =>
    isSamePosition(position, plan.transmitterPosition)
  );
  const exactMatch = candidates.find(({ radio }) =>
    isSamePlan(plan, { ...plan, radio })
  );
  return (exactMatch ?? candidates[0])?.name;
}
