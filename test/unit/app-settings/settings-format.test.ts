import { SETTINGS_FORMAT } from '@/features/app-settings/data/settings-format';
import { DEFAULT_SETTINGS } from '@/features/app-settings/domain/app-settings';

import VERSION_2 from '../../fixtures/preferences-v2.json';

it.each([
  ['serverUrl', 'ftp://radio.example.org'],
  ['outlineColor', 'blue'],
  ['mapMode', 3],
])('resets only a damaged %s', (name, damagedValue) => {
  const stored = { ...VERSION_2.settings, [name]: damagedValue };

  expect(SETTINGS_FORMAT.schema.parse(stored)).toMatchObject({
    ...VERSION_2.settings,
    [name]: DEFAULT_SETTINGS[name],
  });
});
