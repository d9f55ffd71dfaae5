import { commonTexts } from './common';
import { connectionTexts } from './connection';
import { coverageTexts } from './coverage';
import { infoTexts } from './info';
import { linkTexts } from './link';
import { mapTexts } from './map';
import { parametersTexts } from './parameters';
import { placesTexts } from './places';
import { profileTexts } from './profile';
import { projectTexts } from './project';
import { settingsTexts } from './settings';
import { sharingTexts } from './sharing';

/** Every text that users see. `{name}` marks a value that `t` fills in. */
export const en = {
  ...commonTexts,
  ...connectionTexts,
  ...coverageTexts,
  ...infoTexts,
  ...linkTexts,
  ...mapTexts,
  ...parametersTexts,
  ...placesTexts,
  ...profileTexts,
  ...projectTexts,
  ...settingsTexts,
  ...sharingTexts,
} as const;
