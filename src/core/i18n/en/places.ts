export const placesTexts = {
  searchPlaceholder: 'Search a place or coordinates',
  searchPlaceholderShort: 'Place or coordinates',
  searchClose: 'Close search',
  searchClear: 'Clear search',
  searchLoading: 'Searching…',
  searchTipTitle: 'Find a site',
  searchTipText:
    'Type a town, paste coordinates such as 37.5842, −105.2217, or enter a locator such as DM77jo.',
  searchEmptyTitle: 'No places found',
  searchEmptyText: 'Try a larger town nearby, or paste the coordinates.',
  searchFailedTitle: 'The place list did not load',
  searchFailedText: 'Edit the search to try again, or paste the coordinates.',
  searchCoordinates: 'Coordinates',
  searchShowOnMap: 'Show on the map: {name}, {region}',
  searchMoreActions: 'Actions for {name}',
  placeTransmitter: 'Place transmitter',
  placeReceiver: 'Place receiver',
  placeReceiverBlocked: 'Place the transmitter first, then the receiver.',
  coordinatesInvalidTitle: 'Check the coordinates',
  'coordinates.latitudeOutOfRange':
    'Latitude comes first, and runs from −90 to 90.',
  'coordinates.longitudeOutOfRange': 'Longitude runs from −180 to 180.',
  'coordinates.minutesOutOfRange': 'Minutes and seconds must be below 60.',
  'coordinates.ambiguous':
    'This can be read in more than one way. Write it like 37.5842, −105.2217.',
  'coordinates.conflictingHemispheres':
    'Give one of N or S and one of E or W, without a minus sign.',
  'coordinates.incomplete': 'Enter both a latitude and a longitude.',
} as const;
