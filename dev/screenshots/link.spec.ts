import {
  MESH_POSITIONS,
  openMeshProject,
} from '../../test/e2e/support/mesh-project';
import {
  applyForm,
  computeCoverage,
  DEMO_RECEIVER,
  DEMO_TRANSMITTER,
  fillParameter,
  openParameters,
  pickOption,
  placeReceiver,
  pressButton,
  tapReceiver,
  waitForLink,
} from '../../test/e2e/support/planner';
import { openPreview, tapMapAt } from '../../test/e2e/support/preview-page';
import { dismissToast, scrollToText, test } from './capture';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

test('link and profile', async ({ page, saveScreenshot }) => {
  await tapMapAt(page, DEMO_TRANSMITTER);
  await computeCoverage(page);

  await page.route('**/link', () => {});
  await tapMapAt(page, DEMO_RECEIVER);
  await saveScreenshot('link-01-loading');
  await pressButton(page, 'Close link');
  await page.getByTestId('link-panel').waitFor({ state: 'hidden' });
  await page.unrouteAll();
  await tapReceiver(page, { lat: 36.9, lon: -105.2 });
  await saveScreenshot('link-02-failed');
  await dismissToast(page);
  await pressButton(page, 'Close link');
  await page.getByTestId('link-panel').waitFor({ state: 'hidden' });

  await computeCoverage(page);
  await tapReceiver(page);
  await saveScreenshot('link-03-marginal');
  await pressButton(page, 'Show link details');
  await saveScreenshot('link-04-budget');
  await scrollToText(page, 'Tilt');
  await saveScreenshot('link-05-aiming');
  await pressButton(page, 'Hide link details');

  await pressButton(page, 'Profile');
  await page.getByTestId('receiver-mast').waitFor();
  await page
    .getByLabel('Path profile chart')
    .click({ position: { x: 130, y: 150 } });
  await saveScreenshot('profile-01-blocked');
  const mast = await page.getByTestId('receiver-mast').boundingBox();
  const mastX = mast.x + mast.width / 2;
  await page.mouse.move(mastX, mast.y + mast.height / 2);
  await page.mouse.down();
  await page.mouse.move(mastX, mast.y + 10, { steps: 5 });
  await saveScreenshot('profile-06-mast-drag');
  await waitForLink(page, () => page.mouse.up());
  await waitForLink(page, () => pressButton(page, 'Undo'));
  await scrollToText(page, /^Try/);
  await saveScreenshot('profile-02-advice');
  await waitForLink(page, () =>
    pressButton(page, /line of sight: try Transmitter/)
  );
  await dismissToast(page);
  await saveScreenshot('profile-03-fresnel-blocked');
  await pressButton(page, 'Back');

  await placeReceiver(page, '37.5865, -105.2247');
  await saveScreenshot('link-06-closes');
  await pressButton(page, 'Profile');
  await saveScreenshot('profile-04-short-path');
  await pressButton(page, 'Back');

  await openParameters(page);
  await pickOption(page, /^Receiver: Radio/, 'Handheld');
  await applyForm(page);
  await placeReceiver(page, '37.44, -105.32');
  await saveScreenshot('link-09-talk-back');
  await placeReceiver(page, '37.7, -105.9');
  await saveScreenshot('link-07-fails');
  await page.route('**/link', (route) =>
    route.fulfill({
      status: 500,
      headers: CORS_HEADERS,
    })
  );
  await placeReceiver(page, '37.6, -105.8').catch(() => {});
  await dismissToast(page);
  await saveScreenshot('link-08-stale');

  await page.goto('/profile');
  await page.getByText('No link yet').waitFor();
  await saveScreenshot('profile-05-empty');
});

test('a link between sites with long names', async ({
  page,
  saveScreenshot,
}) => {
  await openMeshProject(page);
  await tapMapAt(page, MESH_POSITIONS['Cuchara water tower, upper east mast']);
  await waitForLink(page, () => pressButton(page, /^Link/));
  await saveScreenshot('link-10-sites');
  await pressButton(page, 'Show link details');
  await saveScreenshot('link-11-site-details');
  await pressButton(page, 'Profile');
  await saveScreenshot('profile-07-sites');
  await scrollToText(page, /^Try/);
  await saveScreenshot('profile-08-site-advice');
});

test('a server with only the three routes', async ({
  page,
  saveScreenshot,
}) => {
  await page.route('**/version', (route) =>
    route.fulfill({ json: { version: '1.0.0' }, headers: CORS_HEADERS })
  );
  await openPreview(page);
  await tapMapAt(page, DEMO_TRANSMITTER);
  await computeCoverage(page);
  await saveScreenshot('link-12-three-routes-coverage');
  await tapReceiver(page);
  await saveScreenshot('link-13-three-routes');
});

test('a link with several warnings', async ({ page, saveScreenshot }) => {
  await tapMapAt(page, DEMO_TRANSMITTER);
  await openParameters(page);
  await fillParameter(page, 'Transmitter: Frequency', '146');
  await pickOption(page, /^Model/, 'Hata');
  await pickOption(page, /^Reliability/, '90');
  await applyForm(page);
  await placeReceiver(page, '37.2, -104.2');
  await saveScreenshot('link-14-warnings');
  await pressButton(page, 'Show link details');
  await saveScreenshot('link-15-all-warnings');
});
