import type { Page } from '@playwright/test';

import { MESH_SITES, openProjectTab } from '../../test/e2e/support/mesh';
import { pressButton, selectOption } from '../../test/e2e/support/planner';
import { openPreview, tapMapAt } from '../../test/e2e/support/preview-page';
import {
  dragRouteCursor,
  drawRoute,
  expandSheet,
  HIGHWAY_POINTS,
  waitForAnalysis,
} from '../../test/e2e/support/route';
import {
  createNamedSite,
  createStoredTexts,
} from '../../test/support/project-fixtures';
import { dismissToast, scrollToText, test } from './capture';

const LINK_ROUTES = /\/links?$/;
const LONG_NAME = 'Purgatoire River to the state line by the old county road';
const station = { powerDbm: 40, heightM: 15, sensitivityDbm: -120 };

const SITES = Object.entries(MESH_SITES).map(([name, position]) =>
  createNamedSite(name, position, { station })
);
const ROUTES = Object.entries({
  'Highway 12': [HIGHWAY_POINTS],
  // Its second segment leaves the sample terrain.
  [LONG_NAME]: [
    [MESH_SITES.Walsenburg, MESH_SITES.Aguilar],
    [
      { lat: 37.2, lon: -104.51 },
      { lat: 36.85, lon: -104.45 },
    ],
  ],
  'Summit trail': [[MESH_SITES.Mestas, { lat: 37.586, lon: -105.219 }]],
  'Coast to coast': [
    [
      { lat: 37.8, lon: -122.4 },
      { lat: 40.7, lon: -74 },
    ],
  ],
}).map(([name, segments]) => ({ id: name, name, segments }));

async function loadProject(page: Page, changes) {
  const { projects } = createStoredTexts({
    name: 'Huerfano mesh',
    sites: SITES,
    transmitterPosition: null,
    activeSiteId: 'Mestas',
    ...changes,
  });
  await page.evaluate(
    (text) => localStorage.setItem('projects', text),
    projects
  );
  await openPreview(page);
  await openProjectTab(page, 'Routes');
}

test('drawing a route', async ({ page, saveScreenshot }) => {
  await loadProject(page, { sites: SITES.slice(0, 1) });
  await saveScreenshot('routes-01-empty');
  await drawRoute(page, []);
  await saveScreenshot('routes-02-draw-start');
  for (const point of HIGHWAY_POINTS) await tapMapAt(page, point);
  await saveScreenshot('routes-03-drawn');

  await page.route(LINK_ROUTES, () => {});
  await pressButton(page, 'Done');
  await saveScreenshot('routes-04-computing');
  await pressButton(page, 'Cancel');
  await saveScreenshot('routes-05-cancelled');
  await page.unrouteAll();
  await page.route(LINK_ROUTES, (route) => route.fulfill({ status: 500 }));
  await pressButton(page, 'Compute');
  await page.getByText('Retry').waitFor();
  await saveScreenshot('routes-06-failed');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await waitForAnalysis(page);
  await dragRouteCursor(page, 0.5);
  await saveScreenshot('routes-07-cursor');
  await pressButton(page, /^Show the longest gap/);
  await saveScreenshot('routes-08-gap');
});

test('routes of a network', async ({ page, context, saveScreenshot }) => {
  await loadProject(page, { routes: ROUTES, receiver: { powerDbm: 30 } });
  await pressButton(page, 'Open Highway 12');
  await waitForAnalysis(page);
  await expandSheet(page);
  await saveScreenshot('routes-09-expanded');
  await pressButton(page, /^From/);
  await saveScreenshot('routes-10-sources');
  await selectOption(page, 'Best of all 6 sites');
  await selectOption(page, 'Talk-back');
  await waitForAnalysis(page);
  await scrollToText(page, /^Checked every/);
  await saveScreenshot('routes-11-gaps');
  await pressButton(page, 'Rename');
  await saveScreenshot('routes-12-rename');
  await pressButton(page, 'Cancel');
  await page
    .getByRole('button', { name: /^Mile / })
    .first()
    .click();
  await saveScreenshot('routes-13-gap-selected');
  await pressButton(page, 'Close');

  await pressButton(page, `Open ${LONG_NAME}`);
  await waitForAnalysis(page);
  await dragRouteCursor(page, 0.55);
  await saveScreenshot('routes-14-unknown');
  await context.setOffline(true);
  await dismissToast(page);
  await expandSheet(page);
  await pressButton(page, /^From/);
  await selectOption(page, 'Aguilar');
  await scrollToText(page, /offline/);
  await saveScreenshot('routes-15-stale-offline');
  await pressButton(page, 'Close');
  await saveScreenshot('routes-16-list');
  await context.setOffline(false);

  await pressButton(page, 'Open Summit trail');
  await waitForAnalysis(page);
  await saveScreenshot('routes-17-no-gaps');
});

test('routes that cannot be computed', async ({ page, saveScreenshot }) => {
  await loadProject(page, { routes: [ROUTES[0], ROUTES.at(-1)], sites: [] });
  await pressButton(page, 'Open Highway 12');
  await saveScreenshot('routes-18-no-site');
  await pressButton(page, 'Close');
  await pressButton(page, 'Open Coast to coast');
  await saveScreenshot('routes-19-too-long');
  await pressButton(page, 'Delete');
  await saveScreenshot('routes-20-deleted');
});
