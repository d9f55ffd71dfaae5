/** A KML placemark with `Data` of this name shows a result, such as a link or coverage, and is not imported. */
export const DERIVED_DATA_NAME = 'ridgelink_derived';
