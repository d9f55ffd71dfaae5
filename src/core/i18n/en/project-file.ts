export const projectFileTexts = {
  projectFile: 'Project file',
  projectFileDetail: 'Opens on another phone',
  projectFileIncludeResults: 'Include results',
  projectFileIncludeResultsDetail: 'To read them offline',
  projectFileBackup: 'Back up all projects',
  projectFileBackupDetail: 'One file, with your own radios',
  projectFileBackupName: 'Ridgelink backup {date}',
  projectFileOpened: 'Opened “{name}”',
  projectFileProjectsAdded: 'Added {count} projects',
  projectFileResultsTooLarge:
    'With its results this file would be over {limit} MB, too large to open. Switch off Include results.',
  projectFileBackupTooLarge:
    'This backup would be over {limit} MB, too large to open. Share each project as its own file.',

  projectFileNotJson:
    'This project file is damaged or cut short. Ask for it again.',
  projectFileNewer:
    'A newer version of Ridgelink saved this project file. Update the app to open it.',
  projectFileInvalid:
    'This project file is damaged: “{path}” is missing or not valid.',
  projectFileDuplicateId:
    'This project file is damaged: two of its items have the same ID.',
  projectFileOverLimit:
    'This project file is damaged: a project has more than {siteLimit} sites, {routeLimit} routes or {obstacleLimit} obstacles.',
  projectFileUnnamedSites:
    'This project file is damaged: several sites have no name.',
  projectFileLongRoute:
    'This project file is damaged: a route is longer than Ridgelink allows.',
  projectFileTransmitterWithoutPower:
    'This project file is damaged: its transmitter has no power.',
  projectFileDanglingResult:
    'This project file is damaged: a result belongs to none of its sites.',

  resultsSavedOn: 'Saved {date}',
  resultsFromFile: 'From the project file',
  legendSavedOn: 'From the project file, saved {date}',

  cellReadingTitle: 'Read from the map',
  cellReadingBestSite: 'Best signal: {name}',
  cellReadingNote:
    'This is the value of the heat map’s cell. The exact link and its profile need the server.',
  cellReadingEmpty: 'The heat map has no value here.',
} as const;
