export const importTexts = {
  importSiteName: 'Site {number}',
  importRouteName: 'Route {number}',

  importTooLarge:
    'This file is larger than {limit} MB. Export only the sites and routes that you need.',
  importTooLargeUnzipped:
    'This file is larger than {limit} MB when unzipped. Export only the sites and routes that you need.',
  importEmpty: 'There is nothing to import: it is empty.',
  importNotUtf8:
    'This is not a text file in UTF-8. Save it again as “CSV UTF-8”, or open it and paste its text here.',
  importUnknownFormat: 'This is not a CSV, TSV, GPX, KML, KMZ or GeoJSON file.',
  importSpreadsheet:
    'This is a spreadsheet. Save it as CSV, or copy its rows and paste them.',
  importNoKml:
    'This archive holds no KML. Unzip it and import the file inside.',
  importDamagedArchive:
    'This archive is damaged, incomplete or protected by a password. Export it again.',
  importDamagedXml: 'This file is damaged or cut short. Export it again.',
  importDamagedJson:
    'This file is not valid JSON: it is damaged or cut short. Export it again.',
  importProjected:
    'This file uses the coordinate system {crs}. Export it in WGS 84 (EPSG:4326).',
  importUnclosedQuote:
    'A quotation mark in row {number} is out of place or not closed.',
  importChannelList:
    'This is a list of channels without positions. Export it with latitude and longitude, or as KML or GPX.',
  importNothingFound:
    'No sites or routes were found. Each site needs a latitude and a longitude.',
  importAllSkipped: 'Nothing could be imported. {label}: {cause}',

  importRow: 'Row {number}',
  importRowNamed: 'Row {number}, “{name}”',
  importItem: 'Item {number}',
  importItemNamed: '“{name}”',
  importExcess: '{count} more',
  importExcessCause: 'One import reads up to {limit} sites and routes.',
  importNoPosition: 'It has no position.',
  importPositionUnreadable: '“{text}” is not a position.',
  importLatitudeOutOfRange: 'Latitude {value} is not between −90 and 90.',
  importLatitudeSwapped:
    'Latitude {value} is not between −90 and 90. Latitude and longitude may be swapped.',
  importLongitudeOutOfRange: 'Longitude {value} is not between −180 and 180.',
  importNotDegrees:
    'Its position is not in degrees. Export it in WGS 84 (EPSG:4326).',
  importLinkWithoutPosition: 'Its link holds no position.',
  importSummaryRow: 'It sums up other rows.',
  importNoFix: 'Its position is 0, 0, which a GPS gives when it has no fix.',
  importExtraCells:
    'It has more cells than the header. Put quotation marks around values that hold a comma.',
  importHeightUnreadable: 'The height “{text}” is not in feet or metres.',
  importHeightAmbiguous:
    'The height “{text}” can be read in two ways. Write it without a thousands separator.',
  importHeightOutOfRange: 'The height “{text}” is negative or too large.',
  importLineTooShort: 'A route needs two points or more.',
  importInvalidPoints: 'Points left out for having no valid position: {count}.',
  importArea: 'An area is neither a site nor a route.',
  importImage: 'An image is neither a site nor a route.',
  importWebLink:
    'It links to a web address, which Ridgelink does not contact. Export the data itself.',
  importFileLink: 'It links to another file. Import that file instead.',

  'importQuestion.firstAxis': 'The first number is',
  importFirstAxisUnlikely: 'It is unlikely to be a latitude',
  importFirstAxisUntitled: 'No column title says which',
  'importAnswer.lat': 'Latitude',
  'importAnswer.lon': 'Longitude',
  'importQuestion.heightUnit': 'Heights are in',
  importHeightUnitDetail: 'The column “{title}” has no unit',
  importHeightUnitDetailUntitled: 'The heights have no unit',
  'importAnswer.ft': 'ft',
  'importAnswer.m': 'm',
  'importQuestion.heightMeaning': 'Heights are of the',
  importHeightMeaningDetail: 'The column “{title}” may be either',
  importHeightMeaningDetailUntitled: 'Their column has no title',
  'importAnswer.antenna': 'Antenna',
  'importAnswer.ground': 'Ground',
  'importQuestion.pointMeaning': 'The points are',
  importPointsUnnamed: 'They have no names of their own',
  importPointsOnTrack: '{count} of them repeat the points of a track',
  'importAnswer.sites': 'Sites',
  'importAnswer.route': 'A route',
} as const;
