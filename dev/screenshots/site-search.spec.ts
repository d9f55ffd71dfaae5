import {
  DEMO_TRANSMITTER,
  getButton,
  pressButton,
  selectOption,
  tapReceiver,
} from '../../test/e2e/support/planner';
import { tapMapAt } from '../../test/e2e/support/preview-page';
import { expandSheet } from '../../test/e2e/support/route';
import {
  addSiteAt,
  BEHIND_RIDGE,
  getCandidates,
  LA_VETA,
  openSiteSearch,
  WALSENBURG,
} from '../../test/e2e/support/site-search';
import { dismissToast, scrollToText, test } from './capture';

const LONG_NAME = 'Cuchara Valley Volunteer Fire Protection District';
/** South of the sample terrain. */
const NO_TERRAIN = { lat: 36.9, lon: -105.2 };

function waitForCandidates(page) {
  return getButton(page, 'Use as transmitter').waitFor();
}

/** The app asks for the capabilities again when the network returns. */
async function removeCapabilities(page) {
  await page.route('**/version', async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, capabilities: [] } });
  });
  await page.context().setOffline(false);
  await page.getByText(/^This server cannot/).waitFor();
}

test('find a site', async ({ page, saveScreenshot }) => {
  await addSiteAt(page, '37.3792, -105.1003');
  await dismissToast(page);
  await page.getByLabel('Transmitter pin').click();
  await pressButton(page, 'Rename');
  await page.getByLabel('Site name').fill(LONG_NAME);
  await pressButton(page, 'Save');
  await pressButton(page, 'Close');
  await openSiteSearch(page);
  await saveScreenshot('find-01-empty');
  await pressButton(page, 'Find the widest coverage');
  await waitForCandidates(page);
  await saveScreenshot('find-02-by-area');

  await pressButton(page, 'Add a town or site');
  await page.getByRole('checkbox').click();
  await saveScreenshot('find-03-picker');
  await page.getByLabel('Search a place or coordinates').fill('Walsenburg');
  await getButton(page, 'Add this place').waitFor();
  await saveScreenshot('find-04-picker-results');
  await pressButton(page, 'Add this place');
  await tapMapAt(page, LA_VETA);
  await saveScreenshot('find-05-stale');

  await page.route('**/site-search', () => {});
  await pressButton(page, 'Search again');
  await saveScreenshot('find-06-searching');
  await pressButton(page, 'Cancel');
  await page.route('**/site-search', (route) => route.fulfill({ status: 500 }));
  await pressButton(page, 'Search again');
  await saveScreenshot('find-07-failed');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await waitForCandidates(page);
  await saveScreenshot('find-08-result');
  await getButton(page, 'Candidate 6').dispatchEvent('click');
  await saveScreenshot('find-08-chosen-on-map');
  await expandSheet(page);
  await scrollToText(page, /^Talk-(out|back)$/);
  await saveScreenshot('find-09-links');
});

test('find a site: options and outages', async ({ page, saveScreenshot }) => {
  await openSiteSearch(page);
  await saveScreenshot('find-10-no-area');
  for (const place of [WALSENBURG, LA_VETA, NO_TERRAIN])
    await tapMapAt(page, place);
  await saveScreenshot('find-11-places');
  await page.route('**/site-search', () => {});
  await pressButton(page, 'Search');
  await page.getByText('2 s').waitFor();
  await saveScreenshot('find-11-searching');
  await pressButton(page, 'Cancel');
  await page.unrouteAll();
  await pressButton(page, 'Mast and area');
  await tapMapAt(page, LA_VETA);
  await selectOption(page, '10 mi');
  await page.getByLabel('Mast and area: Mast height').first().fill('-5');
  await saveScreenshot('find-12-options');
  await page.getByLabel('Mast and area: Mast height').first().fill('30');
  await pressButton(page, 'Done');
  await pressButton(page, 'Search');
  await waitForCandidates(page);
  await saveScreenshot('find-13-partial');

  await pressButton(page, 'Remove Place 3');
  await page.route('**/site-search', async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, candidates: [] } });
  });
  await pressButton(page, 'Search again');
  await page.getByText('No site found here').waitFor();
  await saveScreenshot('find-14-no-candidates');

  await pressButton(page, 'Remove Place 2');
  await page.context().setOffline(true);
  await dismissToast(page);
  await saveScreenshot('find-15-offline');
  await removeCapabilities(page);
  await saveScreenshot('find-16-unsupported');
});

test('find a relay and the next site', async ({ page, saveScreenshot }) => {
  await tapMapAt(page, DEMO_TRANSMITTER);
  await tapReceiver(page, BEHIND_RIDGE);
  await pressButton(page, 'Show link details');
  await saveScreenshot('relay-01-link');
  await pressButton(page, /^Profile/);
  await scrollToText(page, 'Find a relay');
  await saveScreenshot('relay-02-advice');
  await pressButton(page, 'Find a relay');
  await waitForCandidates(page);
  await saveScreenshot('relay-03-result');
  await pressButton(page, 'Add site');
  await saveScreenshot('relay-04-added');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close link');

  await addSiteAt(page, '37.3792, -105.1003');
  await addSiteAt(page, '37.4544, -105.3672');
  await dismissToast(page);
  await pressButton(page, 'Project');
  await selectOption(page, 'Links');
  await pressButton(page, 'Find the next site');
  await getCandidates(page).first().waitFor();
  await saveScreenshot('relay-05-next-site');
});

test('high point', async ({ page, saveScreenshot }) => {
  await tapMapAt(page, DEMO_TRANSMITTER);
  await page.getByLabel('Transmitter pin').click();
  await saveScreenshot('high-point-01-callout');
  await pressButton(page, 'High point');
  await selectOption(page, '1 mi');
  await saveScreenshot('high-point-02-distance');
  await page.route('**/high-point', (route) => route.fulfill({ status: 500 }));
  await pressButton(page, 'Move there');
  await saveScreenshot('high-point-03-failed');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await page.getByText(/^Moved /).waitFor();
  await saveScreenshot('high-point-04-moved');
  await dismissToast(page);

  await pressButton(page, 'High point');
  await selectOption(page, '300 ft');
  await pressButton(page, 'Move there');
  await page.getByText(/already on the highest/).waitFor();
  await saveScreenshot('high-point-05-already');
  await page.context().setOffline(true);
  await dismissToast(page);
  await saveScreenshot('high-point-06-offline');
  await removeCapabilities(page);
  await saveScreenshot('high-point-07-unsupported');
});
