import { expect, test } from '@playwright/test';

import {
  applyForm,
  computeCoverage,
  DEMO_RECEIVER,
  DEMO_TRANSMITTER,
  openParameters,
  pickOption,
  pressButton,
  tapReceiver,
} from './support/planner';
import {
  dragPin,
  getLayerPaint,
  openPreview,
  queryLayerFeatures,
  tapMapAt,
} from './support/preview-page';

const AMBER = '#F5A200';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await tapMapAt(page, DEMO_TRANSMITTER);
});

test('Longley-Rice with open surroundings covers about 48 % of the demonstration site’s 707 mi² disc', async ({
  page,
}) => {
  await openParameters(page);
  await pickOption(page, /^Transmitter: Surroundings/, 'Open');
  await pickOption(page, /^Receiver: Surroundings/, 'Open');
  await pickOption(page, /^Model/, 'Longley-Rice');
  await applyForm(page);

  await computeCoverage(page);

  const legend = await page.getByTestId('legend').textContent();
  const coveredAreaMi2 = Number(legend.match(/(\d+)\smi² covered/)[1]);
  expect(coveredAreaMi2 / 707).toBeCloseTo(0.48, 1);
});

test('the heat map follows the terrain', async ({ page }) => {
  const openPlain = { lat: 37.52, lon: -105.0 };
  const behindRidge = { lat: 37.7, lon: -105.38 };

  await computeCoverage(page);

  expect(await queryLayerFeatures(page, 'heat-fill', openPlain)).not.toEqual(
    []
  );
  expect(await queryLayerFeatures(page, 'heat-fill', behindRidge)).toEqual([]);
});

test('the demonstration link is marginal, diffracted over terrain, about +4 dB at 11.3 mi', async ({
  page,
}) => {
  await computeCoverage(page);

  await tapReceiver(page);

  const panel = page.getByTestId('link-panel');
  await expect(panel.getByText('MARGINAL LINK')).toBeVisible();
  await expect(
    panel.getByText(/^Diffracted over terrain · 11\.3\smi/)
  ).toBeVisible();
  await expect(
    panel.getByLabel(/^Margin: \+(3\.[5-9]|4\.\d)\sdB/)
  ).toBeVisible();
  await expect(panel.getByLabel(/^Chance it works: about 65/)).toBeVisible();
  expect(await getLayerPaint(page, 'link-line', 'line-color')).toBe(AMBER);
});

test('a long-press drag of the transmitter makes its coverage stale', async ({
  page,
}) => {
  await computeCoverage(page);

  await dragPin(page, DEMO_TRANSMITTER, DEMO_RECEIVER);

  await expect(page.getByTestId('legend').getByText('Stale')).toBeVisible();
});

test('a drag across the chart moves the readout', async ({ page }) => {
  await tapReceiver(page);
  await pressButton(page, 'Profile');
  const chart = page.getByLabel('Path profile chart');
  await chart.hover({ position: { x: 200, y: 150 } });

  await page.mouse.down();
  await page.mouse.move(2, 300, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByLabel(/^Distance: 0\sft/)).toBeVisible();
});

test('the app contacts only loopback servers', async ({ page }) => {
  const hostnames = new Set();
  page.on(
    'request',
    (request) =>
      request.url().startsWith('http') &&
      hostnames.add(new URL(request.url()).hostname)
  );

  await openPreview(page);
  await computeCoverage(page);
  await tapReceiver(page);

  expect([...hostnames]).toEqual(['127.0.0.1']);
});
