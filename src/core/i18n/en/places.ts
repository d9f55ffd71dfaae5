export const placesTexts = {
  searchPlaceholder: 'Search a place or coordinates',
  searchPlaceholderShort: 'Search',
  searchPlaceholderLong: 'Place or coordinates',
  searchClose: 'Close search',
  searchClear: 'Clear search',
  searchLoading: 'Searching…',
  searchTipTitle: 'Find a place',
  searchTipText:
    'Type a town, or paste a map link or coordinates such as {example}. UTM, MGRS and locators such as DM77jo work too.',
  searchEmptyTitle: 'No places found',
  searchEmptyText:
    'Search covers towns, but not addresses or postcodes. Try a town nearby, or paste a map link or coordinates.',
  searchFailedTitle: 'The place list did not load',
  searchFailedText: 'Edit the search to try again, or paste the coordinates.',
  'notation.degrees': 'Coordinates',
  'notation.utm': 'From UTM, on WGS 84',
  'notation.mgrs': 'From MGRS, on WGS 84',
  'notation.mapPin': 'The pin of the map link',
  'notation.mapView': 'The centre of the link’s map',
  searchUtmBandS: 'From UTM, if S is the northern band S',
  searchUtmSouth: 'From UTM, if S means south',
  searchLocatorName: 'Locator {locator}',
  searchLocatorDetail: 'Maidenhead square centred on {position}',
  searchShowOnMap: 'Show on the map: {name}, {region}',
  searchMoreActions: 'Actions for {name}',
  placeTransmitter: 'Place transmitter',
  placeReceiver: 'Place receiver',
  placeReceiverBlocked: 'Place the transmitter first, then the receiver.',
  linkInvalidTitle: 'The link holds no position',
  coordinatesInvalidTitle: 'Check the coordinates',
  'coordinates.latitudeOutOfRange':
    'Latitude comes first, and runs from −90 to 90.',
  'coordinates.longitudeOutOfRange': 'Longitude runs from −180 to 180.',
  'coordinates.minutesOutOfRange': 'Minutes and seconds must be below 60.',
  'coordinates.ambiguous':
    'This can be read in more than one way. Write it like {example}.',
  'coordinates.conflictingHemispheres':
    'Give one of N or S and one of E or W, without a minus sign.',
  'coordinates.ambiguousHemisphere':
    'O is east in some languages and west in others. Write E or W.',
  'coordinates.gridWithoutBand':
    'Add the band letter after the zone, or N or S for the hemisphere.',
  'coordinates.incomplete': 'Enter both a latitude and a longitude.',
  'coordinates.gridOutOfRange':
    'The zone, its letters and the numbers do not fit together. Check each, with the easting first.',
  'coordinates.gridDigitCount':
    'An MGRS easting and northing have the same number of digits, up to five each.',
  'coordinates.shortLink':
    'A short link only points to a web page, which Ridgelink does not contact. Open it in a browser, then paste the full address or the coordinates.',
  'coordinates.linkWithoutPosition':
    'Drop a pin in the map app, then copy its coordinates and paste them here.',
} as const;
