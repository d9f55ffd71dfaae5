import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import {
  applyParameter,
  fillSearchField,
  getButton,
  placeReceiver,
  pressButton,
  waitForLink,
} from './support/planner';
import { openPreview } from './support/preview-page';

async function placeTransmitter(page, coordinates) {
  await fillSearchField(page, coordinates);
  await pressButton(page, 'Place transmitter');
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await placeTransmitter(page, '37.5842, -105.2217');
});

test('confirm a remote site: the link closes and the crew gets the plan', async ({
  page,
}) => {
  await placeReceiver(page, '37.52N 105.0W');
  await expect(page.getByText('LINK CLOSES')).toBeInViewport({ ratio: 1 });

  await pressButton(page, 'Show link details');
  await expect(getButton(page, 'Share report')).toBeInViewport({ ratio: 1 });
  await pressButton(page, 'Share report');
  const download = page.waitForEvent('download');
  await pressButton(page, 'KML for Google Earth');

  const kml = await readFile(await (await download).path(), 'utf8');
  expect(kml).toContain('LINK CLOSES');
  expect(kml).toContain('-105,37.52');
});

for (const { end, field } of [
  { end: 'Transmitter', field: 'Transmitter: Height' },
  { end: 'Receiver', field: 'Receiver: Altitude' },
]) {
  test(`find the obstruction: the suggested ${end.toLowerCase()} height clears the ray, and 3 ft less does not`, async ({
    page,
  }) => {
    await placeReceiver(page, '37.4544, -105.3672');
    await expect(getButton(page, 'Profile')).toBeInViewport({ ratio: 1 });
    await pressButton(page, 'Profile');
    await expect(page.getByText(/^Ridge at 9\.0\smi/)).toBeVisible();
    const suggestion = getButton(page, new RegExp(`line of sight: try ${end}`));
    const heightFt = Number(
      (await suggestion.textContent()).replace(/\D/g, '')
    );

    const raisedLink = await waitForLink(page, () => suggestion.click());
    await pressButton(page, 'Back');
    const lowerLink = await waitForLink(page, () =>
      applyParameter(page, field, String(heightFt - 3))
    );

    expect(raisedLink.pathClass).toBe('los');
    expect(lowerLink.pathClass).toBe('terrain');
  });
}
