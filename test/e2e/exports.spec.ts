import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { openProjectTab } from './support/mesh';
import { openMeshProject } from './support/mesh-project';
import { placeReceiver, pressButton } from './support/planner';
import { openPreview } from './support/preview-page';
import { countPdfPages, openPrintedDocument } from './support/printed-pdf';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await openMeshProject(page);
});

test('a link’s report prints on one page', async ({ page }) => {
  await placeReceiver(page, '37.44, -105.32');
  await pressButton(page, 'Show link details');
  await pressButton(page, 'Share report');

  const documentPage = await openPrintedDocument(page);

  await expect(documentPage.getByText(/° magnetic/)).toHaveCount(2);
  expect(await countPdfPages(documentPage)).toBe(1);
});

test('the links’ CSV has both directions of every pair', async ({ page }) => {
  await openProjectTab(page, 'Sites');
  await pressButton(page, 'Share project');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Links as CSV');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/"(closes|marginal|fails)"/g)).toHaveLength(6 * 5);
});
