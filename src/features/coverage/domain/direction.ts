import { canTransmit } from '@/features/project/domain/parameters';
import {
  getMobile,
  type Project,
  type Site,
} from '@/features/project/domain/project';

import type { CoverageResult } from './coverage-result';

export const DIRECTIONS = ['talk-out', 'talk-back', 'weaker'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** How a sweep, which is computed from the site to the mobile station, is read in one direction. */
export interface Reception {
  /** Added to a cell's power. */
  readonly powerOffsetDb: number;
  /** That of the end that receives. */
  readonly sensitivityDbm: number;
}

/** The power of a cell at a margin of 0 dB. */
export function computeThresholdDbm(reception: Reception): number {
  return reception.sensitivityDbm - reception.powerOffsetDb;
}

export function canTalkBack(project: Project, site: Site): boolean {
  return canTransmit(getMobile(project, site));
}

/**
 * Gains and losses are the same in both directions, so talk-back differs only in the power and the
 * sensitivity. The sweep depends on neither of those, so their current values apply. A mobile station
 * without a power has only talk-out.
 */
export function createReception(
  { plan }: Pick<CoverageResult, 'plan'>,
  project: Project,
  site: Site,
  direction: Direction
): Reception {
  const talkOut = {
    powerOffsetDb: 0,
    sensitivityDbm: plan.receiver.sensitivityDbm,
  };
  const mobile = getMobile(project, site);
  if (direction === 'talk-out' || !canTransmit(mobile)) return talkOut;

  const talkBack = {
    powerOffsetDb: mobile.powerDbm - plan.transmitter.powerDbm,
    sensitivityDbm: site.station.sensitivityDbm,
  };
  const isTalkBack =
    direction === 'talk-back' ||
    computeThresholdDbm(talkBack) > computeThresholdDbm(talkOut);
  return isTalkBack ? talkBack : talkOut;
}
