import { expect, type Page, test } from '@playwright/test';

import {
  MESH_SITES,
  openProjectTab,
  selectProjectTab,
  submitName,
  waitForSheet,
} from './support/mesh';
import { getButton, pressButton, waitForLink } from './support/planner';
import {
  dragPin,
  jumpMapTo,
  openPreview,
  queryLayerFeatures,
  tapMapAt,
} from './support/preview-page';

const NAMES = ['Mestas', 'La Veta', 'Walsenburg'] as const;

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await openProjectTab(page, 'Sites');
  await pressButton(page, 'Add sites');
  await waitForSheet(page, 'Done');
  await jumpMapTo(page, MESH_SITES['La Veta'], 8.5);
  for (const name of NAMES) {
    await tapMapAt(page, MESH_SITES[name]);
    await pressButton(page, 'Rename');
    await submitName(page, 'Site name', name);
  }
  await pressButton(page, 'Done');
  await selectProjectTab(page, 'Links');
  await expect(page.getByText(/3 sites · \d of 3 links work/)).toBeVisible();
});

function readCells(page: Page) {
  return page
    .getByTestId('link-matrix')
    .getByRole('button')
    .evaluateAll((cells) => cells.map((cell) => cell.ariaLabel));
}

test('a mesh has the same sites and margins after a restart', async ({
  page,
}) => {
  const cells = await readCells(page);

  await openPreview(page);
  const labels = await queryLayerFeatures(page, 'sites-names');
  await openProjectTab(page, 'Links');

  expect(new Set(labels.map(({ name }) => name))).toEqual(new Set(NAMES));
  expect(cells).toHaveLength(6);
  await expect.poll(() => readCells(page)).toEqual(cells);
});

test('a cell holds the margin of the link that it opens', async ({ page }) => {
  const cell = getButton(page, /^Mestas to La Veta/);
  const cellMarginDb = Number((await cell.innerText()).replace('−', '-'));

  const { rxDbm } = await waitForLink(page, () => cell.click());

  const defaultSensitivityDbm = -110;
  expect(Math.abs(rxDbm - defaultSensitivityDbm - cellMarginDb)).toBeLessThan(
    1
  );
});

test('dragging a site changes only its own margins', async ({ page }) => {
  const [mestasToLaVeta, mestasToWalsenburg] = await readCells(page);
  await tapMapAt(page, MESH_SITES.Walsenburg);
  await waitForSheet(page, 'Use as transmitter');

  await dragPin(page, MESH_SITES.Walsenburg, MESH_SITES.Aguilar);
  await expect(page.getByText('Moved “Walsenburg”')).toBeVisible();
  await pressButton(page, 'Close');

  await expect(page.getByText(/links work/)).toBeVisible();
  const cells = await readCells(page);
  expect(cells[0]).toBe(mestasToLaVeta);
  expect(cells[1]).not.toBe(mestasToWalsenburg);
});
