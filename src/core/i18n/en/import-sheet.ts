export const importSheetTexts = {
  import: 'Import',
  importSubtitle: 'CSV, GPX, KML, GeoJSON, project file',
  importChooseFile: 'Choose a file',
  importPasteTitle: 'Or paste rows or coordinates',
  importPasteLabel: 'Text to import',
  importPastePlaceholder:
    'For example:\nMestas, 37.5831, -105.1478\nLa Veta, 37.5050, -105.0078',
  importReadText: 'Read text',
  importPickerFailed: 'The file picker could not be opened. Try again.',
  importReadFailed:
    'This file could not be read. Save it to this phone, then choose it again.',
  importFailedTitle: 'Could not import {name}',
  importAnyFile: 'a file',
  importUnnamedFile: 'this file',
  importPastedText: 'pasted text',
  importTitle: 'Import {name}',
  importReading: 'Reading…',

  importRouteCountOne: '1 route',
  importRouteCount: '{count} routes',
  importSitesAndRoutes: '{sites} and {routes}',
  importFound: '{items} found',
  importNothingToAdd: 'Nothing to add',
  importSkippedCount: '{count} skipped',
  importRadioCurrent: 'As the transmitter',
  importRadioCurrentDetail: 'Its power, gain, cable loss and sensitivity',
  importSiteKnown: 'Already in this project',
  importAdd: 'Add {items}',
  importAddAll: 'Add all',
  importNewProjects: '{count} new projects',
  importDefaultProjectName: 'Imported',
  importSiteRoom:
    'This project has room for {room} more of its {limit} sites, so these need a new project.',
  importRouteRoom:
    'This project has room for {room} more of its {limit} routes, so these need a new project.',
  importSplit:
    'A project holds up to {siteLimit} sites and {routeLimit} routes, so these are divided among {count} new projects.',
  importAdded: 'Imported {items}',

  importBackupTitle: 'Backup',
  importRadios: 'Saved radios',
  importResults: 'Results',
  importSweeps: 'Coverage of {sites}',
  importLinks: 'Links',
  importResultsNote:
    'Results are not stored on this phone. Keep the file, and open it again to see them after a restart.',
  importSettingsNote: 'Your other projects and settings do not change.',
  importOpenProject: 'Open as a new project',
  importOpenProjects: 'Add {count} projects',
} as const;
