import { expect, type Page } from '@playwright/test';

import { durationsMs } from '../../../src/core/theme/tokens';
import { tapMapAt, waitForMapIdle } from './preview-page';

export const DEMO_TRANSMITTER = { lat: 37.5842, lon: -105.2217 };
/** Behind a ridge at 7.5 mi from the demonstration site. */
export const DEMO_RECEIVER = { lat: 37.44, lon: -105.32 };

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function fillSearchField(page: Page, query: string) {
  const field = page.getByLabel('Search a place or coordinates');
  await field.click();
  await field.fill(query);
}

export async function computeCoverage(page: Page) {
  const response = page.waitForResponse(
    (candidate) =>
      candidate.url().endsWith('/coverage') &&
      candidate.request().method() === 'POST'
  );
  await pressButton(page, 'Compute coverage');
  await response;
  await waitForCoverage(page);
}

/** Waits until the sweeps have ended and the camera has framed them. */
export async function waitForCoverage(page: Page) {
  await expect(getButton(page, 'Compute coverage')).toBeEnabled();
  // A timer in the page fires after the app's own, which started earlier.
  await page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    durationsMs.shapeDecoding
  );
  await waitForMapIdle(page);
}

/** Runs `action` and returns the body of the `/link` response that it causes. */
export async function waitForLink(page: Page, action: () => Promise<unknown>) {
  const response = page.waitForResponse(
    (candidate) =>
      candidate.url().endsWith('/link') &&
      candidate.request().method() === 'POST'
  );
  await action();
  return (await response).json();
}

export async function placeReceiver(page: Page, coordinates: string) {
  await fillSearchField(page, coordinates);
  return waitForLink(page, () => pressButton(page, 'Place receiver'));
}

export function tapReceiver(page: Page, position = DEMO_RECEIVER) {
  return waitForLink(page, () => tapMapAt(page, position));
}

export async function openParameters(page: Page) {
  await pressButton(page, 'Parameters');
}

/** Types into the open Parameters sheet. `label` is, for example, `Transmitter: Height`. */
export async function fillParameter(page: Page, label: string, text: string) {
  await page.getByLabel(label, { exact: true }).fill(text);
}

/** Opens the picker row whose name matches `row`, and chooses the option that starts with `option`. */
export async function pickOption(page: Page, row: RegExp, option: string) {
  await pressButton(page, row);
  await page.getByRole('radio', { name: new RegExp(`^${option}`) }).click();
}

/** Applies the topmost form, and waits until it has closed. */
export async function applyForm(page: Page, testId = 'parameters-form') {
  await pressButton(page, 'Apply');
  await expect(page.getByTestId(testId)).toBeHidden();
}

export async function applyParameter(page: Page, label: string, text: string) {
  await openParameters(page);
  await fillParameter(page, label, text);
  await applyForm(page);
}

export async function saveSite(page: Page, name: string) {
  await pressButton(page, 'Name site');
  await page.getByLabel('Site name').fill(name);
  await pressButton(page, 'Save');
  await expect(page.getByLabel('Site name')).toBeHidden();
}

/** Chooses an option of a segmented control or a picker. */
export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** From the open Parameters sheet. */
export async function openAntennaEditor(page: Page, kind: string) {
  await pressButton(page, /^Transmitter: Antenna pattern/);
  await selectOption(page, kind);
}
