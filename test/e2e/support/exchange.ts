import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getButton, pressButton } from './planner';

export const NODES_CSV = `name,lat,lon,antenna
Mestas,37.5831,-105.1478,30
Walsenburg,37.6242,-104.7803,30
La Veta,37.505,-105.0078,30
Barn,375.2,-105.1,30
Cuchara,37.379,-105.1,25
Gardner,37.783,-105.165,20`;

export async function openImportSheet(page: Page) {
  await pressButton(page, 'Project');
  await pressButton(page, 'Import');
}

/** Answers the file picker of the open import sheet. */
export async function chooseFile(page: Page, name: string, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const buffer = Buffer.from(text);
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer });
}

/** From the project sheet, shows the rows that share a project file. */
export async function showFileRows(page: Page) {
  await pressButton(page, 'Share project');
  await getButton(page, 'Project file').waitFor();
}

/** Presses a row of `showFileRows`, and returns the text of the file that it shares. */
export async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  // The row may lie below the window until the sheet is pulled up.
  await getButton(page, buttonName).dispatchEvent('click');
  return readFile(await (await download).path(), 'utf8');
}
