import { expect, type Page } from '@playwright/test';

import { getButton, pressButton } from './planner';

/** On the sample terrain. */
export const MESH_SITES = {
  Mestas: { lat: 37.5842, lon: -105.2217 },
  Walsenburg: { lat: 37.6242, lon: -104.7803 },
  'La Veta': { lat: 37.5083, lon: -105.0083 },
  Gardner: { lat: 37.7833, lon: -105.165 },
  Cuchara: { lat: 37.3792, lon: -105.1003 },
  Aguilar: { lat: 37.4028, lon: -104.6533 },
};

/** Waits for the end of the sheet's animation. A raw mouse action needs this, since it does not wait as a click does. */
export async function waitForSheet(page: Page, buttonName: string | RegExp) {
  await expect(getButton(page, buttonName)).toBeInViewport({ ratio: 0.99 });
  await getButton(page, buttonName).hover();
}

export async function openProjectTab(page: Page, tab: string) {
  await pressButton(page, 'Project');
  await selectProjectTab(page, tab);
}

export async function selectProjectTab(page: Page, tab: string) {
  await page.getByRole('radio', { name: tab }).click();
}

/** Fills in and saves the open name dialog. */
export async function submitName(page: Page, label: string, name: string) {
  await page.getByLabel(label).fill(name);
  await pressButton(page, 'Save');
  await expect(page.getByLabel(label)).toBeHidden();
}
