export const projectTexts = {
  projectButton: 'Project',
  firstProjectName: 'My project',
  projectTabsLabel: 'Project view',
  'projectTab.sites': 'Sites',
  projectMenuLabel: 'Project menu: {name}',
  projectListTitle: 'Projects',
  openProjectLabel: 'Open {name}',
  'projectCommand.create': 'New project',
  'projectCommand.rename': 'Rename project',
  'projectCommand.duplicate': 'Duplicate project',
  duplicateProject: 'Duplicate',
  projectName: 'Project name',
  projectNamePrefix: 'Project',
  projectCopyName: '{name} copy',
  projectNameTaken: 'Another project has this name.',
  projectDeleted: 'Deleted “{name}”',
  siteName: 'Site name',
  siteNameTooLong: 'Use at most {limit} characters.',
  siteNameTaken: 'Another site has this name.',
  siteNameEmpty: 'Enter a name.',
  save: 'Save',
  rename: 'Rename',
  renameSite: 'Rename site',
  delete: 'Delete',
  siteLimitReached:
    'A project holds up to {limit} sites. Delete one, or start another project.',
  'missingCapability.surroundings':
    'This server leaves out surroundings, so the margin is optimistic.',
  'missingCapability.reliability':
    'This server leaves out the reliability allowance, so the margin is for 50 %.',
  'missingCapability.antenna':
    'This server leaves out antenna patterns, so the peak gain applies in every direction.',
  'missingCapability.obstacles': 'This server leaves out your obstacles.',
  'missingCapability.availability':
    'This server does not compute availability.',
  marginFigure: '{margin} dB',
  siteMoved: 'Moved “{name}”',
  storageProblemTitle: 'Your projects could not be opened',
  'storageProblem.damaged':
    'The saved data is damaged. It has been set aside untouched, and what you plan from now on is saved separately.',
  'storageProblem.newer':
    'A newer version of Ridgelink saved them. They are untouched: update the app to open them. Until then, nothing that you change is saved.',
  storageProblemContinue: 'Continue',
  siteDeleted: 'Deleted “{name}”',
} as const;
