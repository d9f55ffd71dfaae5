import type { Page } from '@playwright/test';

import { openMeshProject } from '../../test/e2e/support/mesh-project';
import {
  applyParameter,
  computeCoverage,
  DEMO_TRANSMITTER,
  pressButton,
  selectOption,
  tapReceiver,
  waitForCoverage,
} from '../../test/e2e/support/planner';
import { jumpMapTo, tapMapAt } from '../../test/e2e/support/preview-page';
import { dismissToast, test } from './capture';

const RIDGE = { lat: 37.54, lon: -105.3 };

const toggleLegend = (page: Page) => page.getByTestId('legend-scale').click();

test('one site', async ({ page, saveScreenshot }) => {
  await tapMapAt(page, DEMO_TRANSMITTER);
  await computeCoverage(page);

  await page.route('**/coverage', () => {});
  await jumpMapTo(page, RIDGE, 12);
  await page.getByLabel('Loading detail').waitFor();
  await saveScreenshot('coverage-01-detail-loading');
  await page.route('**/coverage', (route) => route.fulfill({ status: 500 }));
  await jumpMapTo(page, RIDGE, 12.1);
  await page.getByText(/^No finer detail/).waitFor();
  await saveScreenshot('coverage-02-detail-failed');
  await page.unrouteAll();
  await jumpMapTo(page, RIDGE, 12);
  await page.getByText(/^No finer detail/).waitFor({ state: 'hidden' });
  await saveScreenshot('coverage-03-detail');

  await applyParameter(page, 'Transmitter: Power', '50');
  await applyParameter(page, 'Receiver: Sensitivity', '-160');
  await computeCoverage(page);
  await saveScreenshot('coverage-04-stretched');
  await applyParameter(page, 'Receiver: Sensitivity', '-120');
  await computeCoverage(page);
  await pressButton(page, 'Map options');
  await saveScreenshot('coverage-05-map-options');
  await selectOption(page, 'Verdict');
  await selectOption(page, 'Satellite');
  await page.getByRole('switch').click();
  await saveScreenshot('coverage-06-satellite');
  await selectOption(page, 'Relief');
  await page.getByRole('switch').click();
  await pressButton(page, 'Close');
  await saveScreenshot('coverage-07-verdict');
  await tapReceiver(page);
  await saveScreenshot('coverage-08-slim-scale');
});

test('all sites', async ({ page, context, saveScreenshot }) => {
  await openMeshProject(page);
  await saveScreenshot('coverage-09-empty');
  await context.setOffline(true);
  await dismissToast(page);
  await saveScreenshot('coverage-10-offline');
  await context.setOffline(false);
  await computeCoverage(page);

  let requestCount = 0;
  await page.route('**/coverage', (route) => {
    if (++requestCount <= 2) return route.continue();
  });
  await selectOption(page, 'All sites');
  await page.getByText('Sweeping site 3 of 5…').waitFor();
  await saveScreenshot('coverage-11-progress');
  await pressButton(page, 'Cancel computing');
  await saveScreenshot('coverage-12-cancelled');

  await page.route('**/coverage', (route) => route.fulfill({ status: 500 }));
  await computeCoverage(page);
  await dismissToast(page);
  await saveScreenshot('coverage-13-failed');
  await page.unrouteAll();

  await pressButton(page, 'Compute coverage');
  await waitForCoverage(page);
  await saveScreenshot('coverage-14-all-sites');
  await selectOption(page, 'Strongest');
  await saveScreenshot('coverage-15-strongest');
  await selectOption(page, 'Overlap');
  await saveScreenshot('coverage-16-overlap');
  await selectOption(page, 'All sites');
  await toggleLegend(page);
  await selectOption(page, 'Talk-back');
  await saveScreenshot('coverage-17-talk-back');
  await toggleLegend(page);

  await applyParameter(page, 'Transmitter: Sweep range', '60');
  await saveScreenshot('coverage-18-stale');
  await selectOption(page, 'This site');
  await computeCoverage(page);
  await saveScreenshot('coverage-19-no-terrain');

  await applyParameter(page, 'Transmitter: Sweep range', '15');
  await computeCoverage(page);
  await pressButton(page, 'Project');
  await saveScreenshot('coverage-20-areas');
  await pressButton(page, 'Show the coverage outline of Walsenburg');
  await pressButton(page, 'Show the coverage outline of La Veta');
  await pressButton(page, 'Close');
  await saveScreenshot('coverage-21-outlines');
});
