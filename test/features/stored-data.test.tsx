import { screen } from '@testing-library/react-native';

import { openDocument } from '@/core/storage/stored-document';
import { WORKSPACE_FORMAT } from '@/features/project/data/workspace-format';

import VERSION_1 from '../fixtures/preferences-v1.json';
import VERSION_2 from '../fixtures/preferences-v2.json';
import { launchApp, tapMap } from '../support/app-harness';
import { SUMMIT } from '../support/project-fixtures';
import { getToast, pressButton } from '../support/user-actions';

it.each([
  [1, VERSION_1],
  [2, VERSION_2],
])(
  'version %d keeps every value through the Parameters sheet',
  async (_version, stored) => {
    // The fixtures name a remote server, so no request may leave the test.
    const fetch = () => Promise.reject(new TypeError('Network request failed'));
    const { services, readStoredProject } = await launchApp({
      storedTexts: { preferences: JSON.stringify(stored) },
      services: { fetch },
    });
    const migrated = openDocument(
      services.storage,
      WORKSPACE_FORMAT
    ).initialValue;

    await pressButton('Parameters');
    await pressButton('Apply');

    expect(readStoredProject()).toEqual(migrated.projects[0]);
  }
);

it('says that truncated data was set aside, and opens as a first launch', async () => {
  await launchApp({ storedTexts: { projects: '{"version":3,"proj' } });
  expect(screen.getByText(/set aside untouched/)).toBeOnTheScreen();

  await pressButton('Continue');

  expect(screen.getByText('Place your transmitter')).toBeOnTheScreen();
});

it('says that a change is not saved over newer data', async () => {
  await launchApp({ storedTexts: { projects: '{"version":99}' } });
  await pressButton('Continue');

  await tapMap(SUMMIT);

  expect(getToast()).toHaveTextContent(/not saved.*newer version/);
});
