import type { GeoPoint } from '@ridgelink/protocol';

export interface Place {
  readonly id: string;
  readonly name: string;
  /** For example "Colorado, United States". */
  readonly region: string;
  readonly position: GeoPoint;
}

export interface Gazetteer {
  /** Returns the best matches first: by quality of match, then by population. */
  readonly searchPlaces: (query: string) => Promise<readonly Place[]>;
}
