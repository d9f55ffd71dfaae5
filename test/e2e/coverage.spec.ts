import { expect, type Page, test } from '@playwright/test';

import { MESH_POSITIONS, openMeshProject } from './support/mesh-project';
import {
  computeCoverage,
  DEMO_TRANSMITTER,
  getButton,
  pressButton,
  selectOption,
  waitForCoverage,
} from './support/planner';
import {
  dragPin,
  jumpMapTo,
  openPreview,
  queryLayerFeatures,
  tapMapAt,
} from './support/preview-page';

/** The bodies of the `/coverage` requests from now on. */
function recordSweeps(page: Page) {
  const bodies = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/coverage') && request.method() === 'POST')
      bodies.push(request.postDataJSON());
  });
  return bodies;
}

/** The number of distinct longitudes of the heat map's corners within 0.005° of a position. */
function countColumnEdges(page: Page, center) {
  return page.evaluate(async ({ lat, lon }) => {
    const { features } = await window.previewMap.getSource('heat').getData();
    const lons = features
      .flatMap(({ geometry }) => geometry.coordinates.flat(2))
      .filter(
        ([x, y]) => Math.abs(x - lon) < 0.005 && Math.abs(y - lat) < 0.005
      )
      .map(([x]) => x);
    return new Set(lons).size;
  }, center);
}

async function readAreaMi2(page: Page) {
  return parseFloat(
    (await page.getByText(/mi² covered$/).innerText()).replace(',', '')
  );
}

test.beforeEach(({ page }) => openPreview(page));

test('zooming in sweeps the window and draws finer cells', async ({ page }) => {
  await tapMapAt(page, DEMO_TRANSMITTER);
  await computeCoverage(page);
  // A 256 grid over 30 mi has columns of 0.0021°.
  expect(await countColumnEdges(page, DEMO_TRANSMITTER)).toBeLessThanOrEqual(5);
  const sweeps = recordSweeps(page);

  await jumpMapTo(page, DEMO_TRANSMITTER, 13);

  await expect
    .poll(() => countColumnEdges(page, DEMO_TRANSMITTER))
    .toBeGreaterThan(20);
  expect(sweeps).toHaveLength(1);
  expect(sweeps[0].bounds.north - sweeps[0].bounds.south).toBeLessThan(0.1);
});

test('the coverage of six sites is combined, and moving one sweeps only that one', async ({
  page,
}) => {
  await openMeshProject(page);
  await computeCoverage(page);
  const oneSiteAreaMi2 = await readAreaMi2(page);

  await selectOption(page, 'All sites');
  await expect(page.getByText(/^Best margin of 6 sites/)).toBeVisible({
    timeout: 60_000,
  });
  await waitForCoverage(page);
  expect(await readAreaMi2(page)).toBeGreaterThan(oneSiteAreaMi2);

  await selectOption(page, 'Strongest');
  await expect
    .poll(
      async () =>
        new Set(
          (await queryLayerFeatures(page, 'heat-fill')).map(({ band }) => band)
        ).size
    )
    .toBe(6);

  const sweeps = recordSweeps(page);
  await dragPin(page, MESH_POSITIONS.Mestas, { lat: 37.65, lon: -105.3 });
  await expect(page.getByText('Stale')).toBeVisible();
  await pressButton(page, 'Compute coverage');
  await expect(page.getByText('Stale')).toBeHidden({ timeout: 60_000 });

  expect(sweeps).toHaveLength(1);
  expect(sweeps[0].transmitter.lat).toBeCloseTo(37.65, 1);
});

test('a double tap on Compute neither cancels nor repeats the sweep', async ({
  page,
}) => {
  await tapMapAt(page, DEMO_TRANSMITTER);
  const sweeps = recordSweeps(page);

  await getButton(page, 'Compute coverage').dblclick();

  await expect(page.getByText(/mi² covered$/)).toBeVisible();
  expect(sweeps).toHaveLength(1);
});
