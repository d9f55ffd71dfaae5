import {
  DEMO_TRANSMITTER,
  fillParameter,
  openParameters,
  pressButton,
} from '../../test/e2e/support/planner';
import { tapMapAt } from '../../test/e2e/support/preview-page';
import { dismissToast, scrollToText, test } from './capture';

test('parameters', async ({ page, saveScreenshot }) => {
  await tapMapAt(page, DEMO_TRANSMITTER);
  await openParameters(page);
  await saveScreenshot('parameters-01-default');
  await pressButton(page, /Radio preset/);
  await saveScreenshot('parameters-02-presets');
  await page.getByRole('radio', { name: /5.8/ }).click();

  await fillParameter(page, 'Transmitter: Frequency', '27,185');
  await pressButton(page, /^Change the unit of Transmitter: Frequency/);
  await scrollToText(page, 'Sweep range');
  await saveScreenshot('parameters-07-units');
  await fillParameter(page, 'Transmitter: Frequency', '5800');
  await pressButton(page, /^Receiver: Radio/);
  await scrollToText(page, '70 cm repeater');
  await saveScreenshot('parameters-08-radios');
  await pressButton(page, /^Receiver: Radio/);

  await pressButton(page, /^Model/);
  await scrollToText(page, /microwave links/);
  await saveScreenshot('parameters-03-models');
  await page.getByRole('radio', { name: /^Hata/ }).click();
  await saveScreenshot('parameters-04-warning');
  await fillParameter(page, 'Transmitter: Antenna gain', '75');
  await scrollToText(page, 'EIRP');
  await saveScreenshot('parameters-05-error');
  await pressButton(page, 'Cancel');
  await saveScreenshot('parameters-06-discard');
});

test('settings', async ({ page, saveScreenshot }) => {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Test connection');
  await saveScreenshot('settings-01-connected');

  await page.getByLabel('Server URL').fill('radio.example.org');
  await pressButton(page, /Test connection/);
  await saveScreenshot('settings-02-invalid-url');
  await pressButton(page, 'Reset to default');
  await page.route('**/version', (route) => route.abort());
  await pressButton(page, /Test connection/);
  await dismissToast(page);
  await pressButton(page, 'Strong signal');
  await page.getByRole('radio', { name: 'Pink' }).click();
  await saveScreenshot('settings-03-colours');
  await pressButton(page, 'Strong signal');

  await scrollToText(page, /planning estimates/);
  await saveScreenshot('settings-04-about');
  await pressButton(page, 'Privacy and data credits');
  await saveScreenshot('settings-05-privacy');
  await scrollToText(page, /Terrain and propagation/);
  await saveScreenshot('settings-06-credits');
});
