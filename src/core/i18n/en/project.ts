export const projectTexts = {
  savedSites: 'Saved sites',
  saveSite: 'Save site',
  saveSiteText: 'Keeps the transmitter’s position and all parameters.',
  siteName: 'Site name',
  siteNameTooLong: 'Use at most {limit} characters.',
  siteNameTaken: 'Another site has this name.',
  siteNameEmpty: 'Enter a name.',
  save: 'Save',
  rename: 'Rename',
  renameSite: 'Rename site',
  delete: 'Delete',
  loadSiteLabel: 'Load {name}',
  siteLimitReached:
    'A project holds up to {limit} sites. Delete one, or start another project.',
  'missingCapability.surroundings':
    'This server leaves out surroundings, so the margin is optimistic.',
  'missingCapability.reliability':
    'This server leaves out the reliability allowance, so the margin is for 50 %.',
  siteMoved: 'Moved “{name}”',
  storageProblemTitle: 'Your projects could not be opened',
  'storageProblem.damaged':
    'The saved data is damaged. It has been set aside untouched, and what you plan from now on is saved separately.',
  'storageProblem.newer':
    'A newer version of Ridgelink saved them. They are untouched: update the app to open them. Until then, nothing that you change is saved.',
  storageProblemContinue: 'Continue',
  siteDeleted: 'Deleted “{name}”',
} as const;
