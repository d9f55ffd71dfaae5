import type { Page } from '@playwright/test';

import {
  chooseFile,
  downloadFile,
  NODES_CSV,
  openImportSheet,
  showFileRows,
} from '../../test/e2e/support/exchange';
import {
  computeCoverage,
  fillSearchField,
  getButton,
  pressButton,
  selectOption,
} from '../../test/e2e/support/planner';
import { tapMapAt } from '../../test/e2e/support/preview-page';
import { expandSheet } from '../../test/e2e/support/route';
import { dismissToast, scrollToText, test } from './capture';

const TRACKS_GPX = `<gpx>
  <wpt lat="37.379" lon="-105.1"><name>Cuchara village water tank on the long ridge above the old ski area</name></wpt>
  <rte><name>Highway 12</name><rtept lat="37.505" lon="-105.01"/><rtept lat="37.45" lon="-105.05"/><rtept lat="37.33" lon="-105.09"/></rte>
  <rte><name>Coast to coast</name><rtept lat="37.8" lon="-122.4"/><rtept lat="40.7" lon="-74"/></rte>
</gpx>`;

const MANY_SITES_CSV = Array.from(
  { length: 450 },
  (_, index) =>
    `Node ${index + 1},${37.2 + (index % 30) / 50},${-105.8 + Math.floor(index / 30) / 20}`
).join('\n');

/** From the project sheet. On a narrow screen, a list of sites has no Import button. */
async function importFromMenu(page: Page) {
  await pressButton(page, /^Project menu/);
  await pressButton(page, /^Import/);
}

test('import', async ({ page, saveScreenshot }) => {
  async function previewFile(name: string, text: string) {
    await pressButton(page, 'Close');
    await pressButton(page, 'Import');
    await chooseFile(page, name, text);
    await getButton(page, /^Add (all|\d)/).waitFor();
  }

  await openImportSheet(page);
  await saveScreenshot('import-01-sources');
  await chooseFile(page, 'survey.gpx', '<gpx><wpt');
  await saveScreenshot('import-02-failed');
  await previewFile('Huerfano county repeaters and tracks.gpx', TRACKS_GPX);
  await saveScreenshot('import-03-routes');
  await previewFile('mesh.csv', MANY_SITES_CSV);
  await saveScreenshot('import-04-over-limit');
  await previewFile('nodes.csv', NODES_CSV);
  await saveScreenshot('import-05-preview');
  await pressButton(page, /^Radio/);
  await scrollToText(page, /^Its power/);
  await saveScreenshot('import-06-radio');
  await pressButton(page, 'Add 5 sites');
  await saveScreenshot('import-07-added');

  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await dismissToast(page);
  await pressButton(page, 'Project');
  await importFromMenu(page);
  await chooseFile(page, 'long-track.gpx', TRACKS_GPX);
  await saveScreenshot('import-08-reading');
});

test('pasted text', async ({ page, saveScreenshot }) => {
  await openImportSheet(page);
  const field = page.getByLabel('Text to import');
  await field.fill(
    'Frequency,Name,Duplex,Offset,Tone\n145.145,W0ABC,-,0.6,88.5'
  );
  await pressButton(page, 'Read text');
  await saveScreenshot('import-09-pasted-failed');
  await field.fill('-105.1478,37.5831,Mestas,30\n-105.0078,37.505,La Veta,25');
  await saveScreenshot('import-10-pasted');
  await pressButton(page, 'Read text');
  await saveScreenshot('import-11-questions');
});

test('links and grids in the search', async ({ page, saveScreenshot }) => {
  await fillSearchField(page, 'https://maps.app.goo.gl/AbC12');
  await saveScreenshot('search-06-short-link');
  await fillSearchField(page, '13S 480426 4159706');
  await saveScreenshot('search-07-utm');
  await fillSearchField(page, 'RH10');
  await page.getByText('Locator RH10').waitFor();
  await saveScreenshot('search-08-locator');
});

test('project file', async ({ page, saveScreenshot }) => {
  await openImportSheet(page);
  await chooseFile(page, 'Huerfano mesh.csv', NODES_CSV);
  await pressButton(page, 'New project');
  await dismissToast(page);
  await computeCoverage(page);
  await pressButton(page, 'Project');
  await selectOption(page, 'Links');
  await page.getByText(/links work/).waitFor();
  await selectOption(page, 'Sites');
  await showFileRows(page);
  const fileText = await downloadFile(page, 'Project file');
  await expandSheet(page);
  await scrollToText(page, /^One file/);
  await saveScreenshot('project-file-01-share');
  await getButton(page, 'Close').dispatchEvent('click');
  await getButton(page, 'Project file').waitFor({ state: 'detached' });

  await page.context().setOffline(true);
  await dismissToast(page);
  await importFromMenu(page);
  await chooseFile(page, 'mesh.json', fileText.replace(':1,', ':2,'));
  await saveScreenshot('project-file-02-newer');
  await chooseFile(page, 'mesh.json', fileText);
  await saveScreenshot('project-file-03-preview');
  await pressButton(page, 'Open as a new project');
  await dismissToast(page);
  await saveScreenshot('project-file-04-offline');
  await tapMapAt(page, { lat: 37.655, lon: -104.96 });
  await saveScreenshot('project-file-05-cell');
  await pressButton(page, 'Close');

  await pressButton(page, 'Project');
  await selectOption(page, 'Links');
  await saveScreenshot('project-file-06-links');
  await showFileRows(page);
  const backupText = await downloadFile(page, 'Back up all projects');
  await pressButton(page, 'Close');
  await importFromMenu(page);
  await chooseFile(page, 'backup.json', backupText);
  await saveScreenshot('project-file-07-backup');
});
