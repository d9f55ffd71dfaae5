import { expect, test } from '@playwright/test';

import { openProjectTab } from './support/mesh';
import { DEMO_TRANSMITTER, pressButton } from './support/planner';
import {
  openPreview,
  queryLayerFeatures,
  tapMapAt,
} from './support/preview-page';
import {
  dragRouteCursor,
  drawRoute,
  HIGHWAY_POINTS,
  waitForAnalysis,
} from './support/route';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await tapMapAt(page, DEMO_TRANSMITTER);
  await openProjectTab(page, 'Routes');
  await drawRoute(page);
  await pressButton(page, 'Done');
  await waitForAnalysis(page);
});

test('draw a route, read its margin and find its longest gap', async ({
  page,
}) => {
  await expect(
    page.getByText(/^2\d\.\d\smi · from Transmitter$/)
  ).toBeVisible();

  await dragRouteCursor(page, 0.5);
  await expect(page.getByTestId('route-readout')).toHaveText(/^Mile \d.*dB$/);
  await expect(page.getByLabel('Position on the route')).toBeInViewport();

  await pressButton(page, /^Show the longest gap/);
  await expect(page.getByTestId('route-readout')).toHaveText(/Fails −\d/);
  expect(await queryLayerFeatures(page, 'route-gap')).not.toEqual([]);
});

test('the margin on the chart is that of the link which it opens', async ({
  page,
}) => {
  await dragRouteCursor(page, 0.3);
  const readout = await page.getByTestId('route-readout').innerText();
  const [margin] = readout.match(/[+−]?[\d.]+(?=\sdB)/)!;

  await pressButton(page, /^Open the link at/);

  await expect(page.getByLabel(/^Margin: /)).toHaveAttribute(
    'aria-label',
    `Margin: ${margin}\u00a0dB`
  );
});

test('a tap on a route opens it after a restart', async ({ page }) => {
  const shares = page.getByLabel(/^Closes: /);
  const expectedLabel = await shares.getAttribute('aria-label');
  await openPreview(page);

  await tapMapAt(page, HIGHWAY_POINTS[1]);
  await waitForAnalysis(page);

  await expect(shares).toHaveAttribute('aria-label', expectedLabel);
});
