import {
  applyParameter,
  computeCoverage,
  DEMO_TRANSMITTER,
  fillSearchField,
  pressButton,
  saveSite,
} from '../../test/e2e/support/planner';
import { jumpMapTo, tapMapAt } from '../../test/e2e/support/preview-page';
import { dismissToast, test } from './capture';

test('coverage', async ({ page, context, saveScreenshot }) => {
  await saveScreenshot('map-01-empty');
  await tapMapAt(page, DEMO_TRANSMITTER);
  await saveScreenshot('map-02-transmitter');

  await page.route('**/coverage', () => {});
  await pressButton(page, 'Compute coverage');
  await saveScreenshot('map-03-computing');
  await pressButton(page, 'Cancel computing');
  await page.unroute('**/coverage');

  await computeCoverage(page);
  await saveScreenshot('map-04-coverage');
  await pressButton(page, /Heat-map mode/);
  await saveScreenshot('map-05-absolute');
  await pressButton(page, /Heat-map mode/);

  await applyParameter(page, 'Transmitter: Frequency', '915');
  await context.setOffline(true);
  await saveScreenshot('map-06-offline-toast');
  await dismissToast(page);
  await saveScreenshot('map-07-stale-offline');

  await page.route(/\/(coverage|version)$/, (route) => route.abort());
  await context.setOffline(false);
  await page.getByText('The server cannot be reached.').waitFor();
  await dismissToast(page);
  await saveScreenshot('map-08-unreachable');
  await page.unrouteAll();

  await applyParameter(page, 'Transmitter: Sweep range', '100');
  await computeCoverage(page);
  await saveScreenshot('map-09-missing-terrain');
  await dismissToast(page);

  await applyParameter(page, 'Transmitter: Sweep range', '15');
  await applyParameter(page, 'Receiver: Sensitivity', '0');
  await applyParameter(page, 'Receiver: Altitude', '0');
  await computeCoverage(page);
  await saveScreenshot('map-10-nothing-covered');

  await pressButton(page, 'Map options');
  await page.getByRole('radio', { name: 'Globe' }).click();
  await pressButton(page, 'Close');

  await saveScreenshot('map-11-globe');
  await pressButton(page, 'Clear');
  await saveScreenshot('map-12-cleared');
});

test('sites and search', async ({ page, saveScreenshot }) => {
  await fillSearchField(page, '');
  await saveScreenshot('search-01-blank');
  await fillSearchField(page, 'spring');
  await saveScreenshot('search-02-places');
  await fillSearchField(page, 'qqqzz');
  await saveScreenshot('search-03-no-results');
  await fillSearchField(page, '137.5, -105.2');
  await saveScreenshot('search-04-invalid');
  await fillSearchField(page, '37.5842, -105.2217');
  await pressButton(page, 'Place transmitter');

  await computeCoverage(page);
  await page.getByTestId('legend-scale').click();
  await saveScreenshot('sites-01-legend-actions');
  await pressButton(page, 'Name site');
  await saveScreenshot('sites-02-name');
  await pressButton(page, 'Cancel');
  await saveSite(page, 'La Veta Pass summit');
  await dismissToast(page);

  await fillSearchField(page, `37°30'30"N 105°00'30"W`);
  await saveScreenshot('search-05-coordinates');
  await pressButton(page, 'Place transmitter');
  await computeCoverage(page);
  await page.getByTestId('legend-scale').click();
  await saveSite(page, 'Town water tower, north side of the county road');
  await dismissToast(page);
  await page.getByTestId('legend-scale').click();
  await jumpMapTo(page, { lat: 37.53, lon: -105.12 }, 8.2);
  await saveScreenshot('sites-03-second-site');

  await fillSearchField(page, '');
  await pressButton(page, 'Actions for La Veta Pass summit');
  await saveScreenshot('sites-04-search-results');
});
