/** The package ships no types. */
declare module 'magvar' {
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;
  /** `declination` is in degrees east, and `h` is the horizontal intensity in nT. */
  export function magneticField(
    lat: number,
    lon: number,
    altitudeKm: number,
    time: Date
  ): { declination: number; h: number };
}
