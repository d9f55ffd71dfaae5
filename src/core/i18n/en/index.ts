import { commonTexts } from './common';
import { connectionTexts } from './connection';
import { coverageTexts } from './coverage';
import { hardwareTexts } from './hardware';
import { importTexts } from './import';
import { importSheetTexts } from './import-sheet';
import { infoTexts } from './info';
import { linkTexts } from './link';
import { mapTexts } from './map';
import { networkTexts } from './network';
import { parametersTexts } from './parameters';
import { placesTexts } from './places';
import { profileTexts } from './profile';
import { projectTexts } from './project';
import { projectFileTexts } from './project-file';
import { routesTexts } from './routes';
import { settingsTexts } from './settings';
import { sharingTexts } from './sharing';
import { siteSearchTexts } from './site-search';
import { sitesTexts } from './sites';
import { unitsTexts } from './units';

/** Every text that users see. `{name}` marks a value that `t` fills in. */
export const en = {
  ...commonTexts,
  ...connectionTexts,
  ...coverageTexts,
  ...hardwareTexts,
  ...importTexts,
  ...importSheetTexts,
  ...infoTexts,
  ...linkTexts,
  ...mapTexts,
  ...networkTexts,
  ...parametersTexts,
  ...placesTexts,
  ...profileTexts,
  ...projectTexts,
  ...projectFileTexts,
  ...routesTexts,
  ...settingsTexts,
  ...sharingTexts,
  ...siteSearchTexts,
  ...sitesTexts,
  ...unitsTexts,
} as const;
