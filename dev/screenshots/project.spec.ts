import { type Page } from '@playwright/test';

import {
  MESH_SITES,
  openProjectTab,
  selectProjectTab,
  waitForSheet,
} from '../../test/e2e/support/mesh';
import {
  fillSearchField,
  getButton,
  pressButton,
} from '../../test/e2e/support/planner';
import {
  dragPin,
  openPreview,
  tapMapAt,
} from '../../test/e2e/support/preview-page';
import { expandSheet } from '../../test/e2e/support/route';
import {
  createNamedSite,
  createStoredTexts,
} from '../../test/support/project-fixtures';
import { dismissToast, scrollToText, test } from './capture';

const LINK_ROUTES = /\/links?$/;
const LONG_NAME = 'Huerfano County water tower by the road';
const station = { powerDbm: 27, heightM: 9.144, sensitivityDbm: -130 };

const MESH = Object.entries(MESH_SITES).map(([name, position]) =>
  createNamedSite(name, position, { station })
);

async function loadSites(page: Page, sites, name = 'Huerfano mesh') {
  const { projects } = createStoredTexts({
    name,
    sites,
    transmitterPosition: null,
    activeSiteId: sites[0].id,
    propagation: { freqMHz: 915 },
  });
  await page.evaluate(
    (text) => localStorage.setItem('projects', text),
    projects
  );
  await openPreview(page);
}

async function closeSheet(page: Page) {
  const button = await getButton(page, 'Close').elementHandle();
  await button!.click();
  await button!.waitForElementState('hidden');
}

test('an empty project', async ({ page, saveScreenshot }) => {
  await openProjectTab(page, 'Sites');
  await saveScreenshot('project-01-no-sites');
  await selectProjectTab(page, 'Links');
  await saveScreenshot('project-02-no-links');
  await pressButton(page, 'Add sites');
  await saveScreenshot('project-03-adding');
});

test('sites', async ({ page, saveScreenshot }) => {
  await loadSites(page, MESH);
  await openProjectTab(page, 'Sites');
  await pressButton(page, 'Show the coverage outline of Mestas');
  await page.getByText(/ within /).waitFor();
  await saveScreenshot('project-04-sites');
  await pressButton(page, /^Project menu/);
  await saveScreenshot('project-05-menu');
  await pressButton(page, 'Duplicate');
  await saveScreenshot('project-06-name');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add sites');
  await waitForSheet(page, 'Done');
  await tapMapAt(page, { lat: 37.45, lon: -104.85 });
  await saveScreenshot('project-07-added');
  await pressButton(page, 'Done');
  await closeSheet(page);
  await saveScreenshot('project-08-map');
  await tapMapAt(page, MESH_SITES.Walsenburg);
  await saveScreenshot('project-09-callout');
});

test('links', async ({ page, saveScreenshot }) => {
  await loadSites(page, MESH);
  await page.route(LINK_ROUTES, () => {});
  await openProjectTab(page, 'Links');
  await saveScreenshot('links-01-loading');
  await pressButton(page, 'Cancel');
  await saveScreenshot('links-02-cancelled');
  await page.unrouteAll();
  await page.route(LINK_ROUTES, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
    })
  );
  await pressButton(page, 'Compute');
  await getButton(page, 'Retry').waitFor();
  await saveScreenshot('links-03-failed');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await page.getByText(/links work/).waitFor();
  await saveScreenshot('links-04-result');

  await tapMapAt(page, MESH_SITES.Walsenburg);
  await waitForSheet(page, 'Use as transmitter');
  await page.context().setOffline(true);
  await dragPin(page, MESH_SITES.Walsenburg, { lat: 37.7, lon: -104.85 });
  await page.getByText('Moved “Walsenburg”').waitFor();
  await dismissToast(page);
  await closeSheet(page);
  await saveScreenshot('links-05-offline-stale');
  await expandSheet(page);
  await saveScreenshot('links-06-expanded');
});

test('long names and mixed sites', async ({ page, saveScreenshot }) => {
  await loadSites(
    page,
    [
      createNamedSite(`${LONG_NAME}, north`, MESH_SITES.Mestas, { station }),
      createNamedSite(`${LONG_NAME}, south`, MESH_SITES['La Veta'], {
        station: { ...station, powerDbm: null },
      }),
      createNamedSite('GMRS repeater', MESH_SITES.Gardner, {
        propagation: { freqMHz: 462.55, model: 'itm' },
      }),
      createNamedSite('Off the terrain', { lat: 36.95, lon: -105.1 }),
      createNamedSite('Old mast', MESH_SITES.Aguilar, { isVisible: false }),
    ],
    'Spanish Peaks emergency communications, phase two'
  );
  await saveScreenshot('mixed-01-map');
  await fillSearchField(page, 'water');
  await saveScreenshot('mixed-02-search');
  await pressButton(page, `Open ${LONG_NAME}, south`);
  await saveScreenshot('mixed-03-callout');
  await closeSheet(page);
  await openProjectTab(page, 'Sites');
  await saveScreenshot('mixed-04-sites');
  await selectProjectTab(page, 'Links');
  await page.getByText(/links work/).waitFor();
  await saveScreenshot('mixed-05-links');
  await expandSheet(page);
  await scrollToText(page, /A link works when/);
  await saveScreenshot('mixed-06-notes');
});

test('a full project', async ({ page, saveScreenshot }) => {
  const sites = Array.from({ length: 200 }, (_, index) =>
    createNamedSite(
      `Node ${index + 1}`,
      { lat: 37.3 + ((index * 0.618) % 1) / 2, lon: -105.3 + index / 300 },
      { station }
    )
  );
  await loadSites(page, sites);
  await openProjectTab(page, 'Sites');
  await saveScreenshot('full-01-limit');
  await selectProjectTab(page, 'Links');
  await saveScreenshot('full-02-not-computed');
  await pressButton(page, 'Compute');
  await page.getByText(/links work/).waitFor({ timeout: 240_000 });
  await saveScreenshot('full-03-links');
  await expandSheet(page);
  await pressButton(page, 'Links of Node 1');
  await page
    .getByText('From', { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await saveScreenshot('full-04-site-links');
});
