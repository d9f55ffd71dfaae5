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
  selectOption,
  tapReceiver,
  waitForLink,
} from '../../test/e2e/support/planner';
import { tapMapAt } from '../../test/e2e/support/preview-page';
import { dismissToast, scrollToText, test } from './capture';

test('antennas', async ({ page, saveScreenshot }) => {
  await tapMapAt(page, DEMO_TRANSMITTER);
  await openParameters(page);
  await openAntennaEditor(page, 'Omni');
  await fillParameter(page, 'Antenna: Gain', '9');
  await saveScreenshot('antenna-01-omni');
  await selectOption(page, 'Dish');
  await fillParameter(page, 'Antenna: Gain', '23');
  await saveScreenshot('antenna-02-dish');

  await selectOption(page, 'File');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Notes'),
  });
  await scrollToText(page, /^This is not an MSI/);
  await saveScreenshot('antenna-03-file-refused');

  await selectOption(page, 'Sector');
  await fillParameter(page, 'Antenna: Gain', '16');
  await fillParameter(page, 'Antenna: Azimuth, true', '135');
  await fillParameter(page, 'Antenna: Downtilt', '4');
  await scrollToText(page, 'Uniform');
  await saveScreenshot('antenna-04-sector');
  await applyForm(page, 'antenna-form');
  await applyForm(page);
  await computeCoverage(page);
  await saveScreenshot('antenna-05-map');
});

test('a backhaul with an obstacle', async ({ page, saveScreenshot }) => {
  await tapMapAt(page, DEMO_TRANSMITTER);
  await openParameters(page);
  await pickOption(page, /^Radio preset/, '5.8 GHz');
  await fillParameter(page, 'Receiver: Altitude', '150');
  await pickOption(page, /^Model/, 'ITU-R P.530');
  await scrollToText(page, /^The rain rate is/);
  await saveScreenshot('backhaul-01-weather');
  await applyForm(page);
  await placeReceiver(page, '37.52, -105.0');
  await saveScreenshot('backhaul-02-link');
  await pressButton(page, 'Show link details');
  await getButton(page, 'Hide link details').waitFor();
  await scrollToText(page, /^In clear weather/);
  await saveScreenshot('backhaul-03-availability');

  await pressButton(page, 'Profile');
  await page.getByTestId('receiver-mast').waitFor();
  await page.getByLabel('Path profile chart').click();
  await pressButton(page, 'Add an obstacle at the cursor');
  await fillParameter(page, 'Obstacle: Height', '900');
  await fillParameter(page, 'Obstacle: Width', '600');
  await saveScreenshot('obstacle-01-form');
  await waitForLink(page, () => applyForm(page, 'obstacle-form'));
  await dismissToast(page);
  await scrollToText(page, /dB margin$/);
  await pressButton(page, 'Zoom in');
  await saveScreenshot('obstacle-02-profile');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close link');
  await page.getByTestId('link-panel').waitFor({ state: 'hidden' });
  await tapMapAt(
    page,
    await page.evaluate(
      () => JSON.parse(localStorage.projects).projects[0].obstacles[0].position
    )
  );
  await saveScreenshot('obstacle-03-callout');
});

test('a backhaul without an availability', async ({ page, saveScreenshot }) => {
  await tapMapAt(page, DEMO_TRANSMITTER);
  await openParameters(page);
  await pickOption(page, /^Radio preset/, '5.8 GHz');
  await pickOption(page, /^Model/, 'ITU-R P.530');
  await pickOption(page, /^Climate/, 'No availability');
  await applyForm(page);
  await tapReceiver(page);
  await pressButton(page, 'Show link details');
  await getButton(page, 'Hide link details').waitFor();
  await scrollToText(page, /^With a climate/);
  await saveScreenshot('backhaul-04-no-climate');
  await waitForLink(page, () => pickOption(page, /^Climate/, 'Mountains'));
  await saveScreenshot('backhaul-05-cause');
});
