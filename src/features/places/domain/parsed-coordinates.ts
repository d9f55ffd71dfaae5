import type { GeoPoint } from '@ridgelink/protocol';

export type CoordinateParseError =
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange'
  | 'minutesOutOfRange'
  | 'ambiguous'
  | 'conflictingHemispheres'
  | 'ambiguousHemisphere'
  | 'incomplete'
  | 'gridOutOfRange'
  | 'gridDigitCount'
  | 'gridWithoutBand'
  | 'shortLink'
  | 'linkWithoutPosition';

/** How a position was written. `mapView` is the centre of a map link that has no pin. */
export type Notation =
  'degrees' | 'utm' | 'mgrs' | 'locator' | 'mapPin' | 'mapView';

/** `text` means that the input is not an attempt at coordinates. */
export type ParsedCoordinates =
  | {
      readonly kind: 'position';
      readonly position: GeoPoint;
      readonly notation: Notation;
      /** The other reading of a UTM position in band S, whose letter may also mean "south". */
      readonly southernPosition?: GeoPoint;
    }
  | { readonly kind: 'invalid'; readonly reason: CoordinateParseError }
  | { readonly kind: 'text' };

export const TEXT_RESULT: ParsedCoordinates = { kind: 'text' };

export function createInvalidResult(
  reason: CoordinateParseError
): ParsedCoordinates {
  return { kind: 'invalid', reason };
}
