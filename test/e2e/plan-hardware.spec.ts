import { expect, test } from '@playwright/test';

import {
  applyForm,
  computeCoverage,
  DEMO_TRANSMITTER,
  fillParameter,
  getButton,
  openAntennaEditor,
  openParameters,
  pickOption,
  placeReceiver,
  pressButton,
  waitForLink,
} from './support/planner';
import {
  openPreview,
  queryLayerFeatures,
  tapMapAt,
} from './support/preview-page';

/** On the open plain east of the demonstration site, in clear line of sight. */
const PLAIN = { lat: 37.52, lon: -105.0 };

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await tapMapAt(page, DEMO_TRANSMITTER);
  await openParameters(page);
});

test('a repeater’s talk-back is weaker by the difference in power, also after a restart', async ({
  page,
}) => {
  await pickOption(page, /^Radio preset/, '2 m repeater');
  await applyForm(page);
  await page.reload();

  await placeReceiver(page, '37.44, -105.32');

  const readMarginDb = async (locator) =>
    Number((await locator.textContent()).match(/\+([\d.]+)\s?dB/)[1]);
  await expect(page.getByTestId('talk-back')).toContainText(/dB/);
  const talkOutDb = await readMarginDb(page.getByLabel(/^Margin: /));
  const talkBackDb = await readMarginDb(page.getByTestId('talk-back'));
  // 50 W against 5 W, with equal sensitivities.
  expect(talkOutDb - talkBackDb).toBeCloseTo(10, 0);
});

test('a sector covers the plain only while it faces it', async ({ page }) => {
  async function sweepSector(azimuthDeg) {
    await openAntennaEditor(page, 'Sector');
    await fillParameter(page, 'Antenna: Azimuth, true', azimuthDeg);
    await fillParameter(page, 'Antenna: Front to back', '60');
    await fillParameter(page, 'Antenna: Horizontal beamwidth', '60');
    await applyForm(page, 'antenna-form');
    await applyForm(page);
    await computeCoverage(page);
    return queryLayerFeatures(page, 'heat-fill', PLAIN);
  }

  const facingFeatures = await sweepSector('110');
  await openParameters(page);
  const avertedFeatures = await sweepSector('290');

  expect(facingFeatures).not.toEqual([]);
  expect(avertedFeatures).toEqual([]);
});

test('a backhaul is blocked by an obstacle, and clears it at the advised height', async ({
  page,
}) => {
  await pickOption(page, /^Radio preset/, '5.8 GHz');
  await pickOption(page, /^Model/, 'ITU-R P.530');
  await fillParameter(page, 'Receiver: Altitude', '150');
  await applyForm(page);
  const clearLink = await placeReceiver(page, `${PLAIN.lat}, ${PLAIN.lon}`);
  await pressButton(page, 'Profile');

  await page.getByLabel('Path profile chart').click();
  await pressButton(page, 'Add an obstacle at the cursor');
  await fillParameter(page, 'Obstacle: Height', '900');
  await waitForLink(page, () => applyForm(page, 'obstacle-form'));
  await expect(page.getByText(/^Obstacle at /)).toBeVisible();
  await getButton(page, /Fresnel zone: try /)
    .first()
    .click();

  expect(clearLink.pathClass).toBe('los');
  await expect(page.getByText('The path is clear')).toBeVisible();
});
