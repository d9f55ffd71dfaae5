import { expect, test } from '@playwright/test';

import {
  chooseFile,
  downloadFile,
  NODES_CSV,
  openImportSheet,
  showFileRows,
} from './support/exchange';
import { computeCoverage, pressButton, selectOption } from './support/planner';
import { openPreview, tapMapAt } from './support/preview-page';

const IN_SIGHT_OF_MESTAS = { lat: 37.7, lon: -105.07 };

test('a project moves with its results to a fresh, offline app', async ({
  page,
  browser,
}) => {
  // It starts the app twice.
  test.slow();
  await openPreview(page);
  await openImportSheet(page);
  await chooseFile(page, 'nodes.csv', NODES_CSV);
  await pressButton(page, 'New project');
  await computeCoverage(page);
  const areaText = await page.getByText(/mi² covered/).innerText();
  await pressButton(page, 'Project');
  await selectOption(page, 'Links');
  const linksText = await page.getByText(/of 10 links work/).innerText();
  await showFileRows(page);
  const fileText = await downloadFile(page, 'Project file');

  // A new context has its own storage.
  const fieldContext = await browser.newContext();
  const fieldPage = await fieldContext.newPage();
  await openPreview(fieldPage);
  await fieldContext.setOffline(true);
  await openImportSheet(fieldPage);
  await chooseFile(fieldPage, 'nodes.ridgelink.json', fileText);
  await pressButton(fieldPage, 'Open as a new project');

  await expect(fieldPage.getByText(areaText)).toBeVisible();
  await expect(fieldPage.getByText(/project file, saved \d/)).toBeVisible();

  await tapMapAt(fieldPage, IN_SIGHT_OF_MESTAS);
  await expect(fieldPage.getByText('Read from the map')).toBeVisible();
  await expect(fieldPage.getByLabel(/^Margin: \+\d/)).toBeVisible();

  await pressButton(fieldPage, 'Close');
  await pressButton(fieldPage, 'Project');
  await expect(fieldPage.getByText(linksText)).toBeVisible();

  const storedText = await fieldPage.evaluate(() =>
    JSON.stringify(localStorage)
  );
  expect(storedText).toContain('Walsenburg');
  expect(storedText).not.toMatch(/rxDbm|marginDb/);
  await fieldContext.close();
});
