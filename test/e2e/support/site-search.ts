import { expect, type Locator, type Page } from '@playwright/test';

import { fillSearchField, getButton, pressButton } from './planner';

export const WALSENBURG = { lat: 37.6242, lon: -104.7803 };
export const LA_VETA = { lat: 37.505, lon: -105.0078 };
export const CUCHARA = { lat: 37.3792, lon: -105.1003 };
/** The link from the demonstration site fails, and no ordinary mast clears its ridge. */
export const BEHIND_RIDGE = { lat: 37.4544, lon: -105.3672 };

export async function openSiteSearch(page: Page) {
  await pressButton(page, 'Project');
  await pressButton(page, 'Find a site');
  await expect(getButton(page, 'Mast and area').first()).toBeInViewport();
}

export async function addSiteAt(page: Page, query: string) {
  await fillSearchField(page, query);
  await pressButton(page, 'Add site');
}

export function getCandidates(page: Page): Locator {
  return page.getByTestId('candidate');
}

/** The first margin in the element's text, as it is shown: `+16.5`. */
export async function readMarginText(locator: Locator): Promise<string> {
  const [marginText] = /[+−]?\d+\.\d(?= dB)/.exec(await locator.innerText())!;
  return marginText;
}
