import { METERS_PER_KILOMETER } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import { PreparedProfile } from '../profile/prepared-profile';
import { reserveBuffer } from '../profile/reserve-buffer';
import { RevisionTracker } from '../profile/revision-tracker';
import type { P1812Path } from './p1812-path';
import { listZoneSections, ZONE, type ZoneSection } from './zone-sections';

/** Elevation data marks the sea as exactly 0 m. */
function isSea(elevationM: number): boolean {
  return elevationM === 0;
}

/** The zones and clutter of a profile, derived once for all of its prefixes. All land is inland and carries clutter. */
export class LandCover {
  readonly #clutterHeightM: number;
  readonly #clutteredProfile = new PreparedProfile();
  readonly #revisionTracker = new RevisionTracker();
  #clutteredElevationsM: Float64Array = new Float64Array();
  #sections: readonly ZoneSection[] = [];

  constructor(clutterHeightM: number) {
    this.#clutterHeightM = clutterHeightM;
  }

  buildPath(terrain: RadioPath): P1812Path {
    const { profile, rxIndex } = terrain;
    if (this.#revisionTracker.detectChange(profile)) this.#load(profile);

    let firstSeaM = Infinity;
    let lastSeaM = -Infinity;
    for (const { zone, firstIndex, lastIndex } of this.#sections) {
      if (firstIndex > rxIndex) break;
      if (zone !== ZONE.sea) continue;
      firstSeaM = Math.min(firstSeaM, profile.distancesM[firstIndex]!);
      lastSeaM = profile.distancesM[Math.min(lastIndex, rxIndex)]!;
    }
    return {
      terrain,
      clutteredProfile:
        this.#clutterHeightM > 0 ? this.#clutteredProfile : profile,
      sections: this.#sections,
      txCoastDistanceKm: firstSeaM / METERS_PER_KILOMETER,
      rxCoastDistanceKm: (terrain.distanceM - lastSeaM) / METERS_PER_KILOMETER,
    };
  }

  #load(profile: PreparedProfile): void {
    const { distancesM, elevationsM } = profile;
    const sampleCount = elevationsM.length;

    this.#sections = listZoneSections(sampleCount, (index) =>
      isSea(elevationsM[index]!) ? ZONE.sea : ZONE.inland
    );
    if (this.#clutterHeightM === 0) return;

    const clutteredM = reserveBuffer(this.#clutteredElevationsM, sampleCount);
    for (let index = 0; index < sampleCount; index++) {
      const elevationM = elevationsM[index]!;
      clutteredM[index] = isSea(elevationM)
        ? 0
        : elevationM + this.#clutterHeightM;
    }
    this.#clutteredElevationsM = clutteredM;
    this.#clutteredProfile.loadAtDistances(
      clutteredM.subarray(0, sampleCount),
      distancesM
    );
  }
}
