import path from 'node:path';

import type { Page } from '@playwright/test';

import { openProjectTab } from '../../test/e2e/support/mesh';
import {
  MESH_POSITIONS,
  openMeshProject,
} from '../../test/e2e/support/mesh-project';
import {
  getButton,
  placeReceiver,
  pressButton,
} from '../../test/e2e/support/planner';
import { dragPin } from '../../test/e2e/support/preview-page';
import { openPrintedDocument } from '../../test/e2e/support/printed-pdf';
import { expandSheet } from '../../test/e2e/support/route';
import { REPOSITORY_DIRECTORY } from '../project-paths';
import { dismissToast, scrollToText, test } from './capture';

const LINK_ROUTES = /\/links?$/;
const RECEIVER_COORDINATES = '37.44, -105.32';
const SERVER_ERROR = {
  status: 500,
  json: {},
  headers: { 'Access-Control-Allow-Origin': '*' },
};

async function openShareSheet(page: Page) {
  await openProjectTab(page, 'Sites');
  await pressButton(page, 'Share project');
  await getButton(page, 'Project file').waitFor();
}

async function openReportSheet(page: Page) {
  await pressButton(page, 'Show link details');
  await pressButton(page, 'Share report');
  await getButton(page, 'PDF report').waitFor();
}

/** Writes the PDF beside the screenshots. */
async function captureDocument(page: Page, name: string) {
  const documentPage = await openPrintedDocument(page);
  const { project } = test.info();
  await documentPage.pdf({
    path: path.join(
      REPOSITORY_DIRECTORY,
      'screenshots',
      project.name,
      `${name}.pdf`
    ),
    preferCSSPageSize: true,
  });
  await documentPage.close();
}

/** Makes the preview's printer fail, or never finish. It runs in the page. */
function breakPrinter(fault: 'failure' | 'stall') {
  document.body.append = () => {
    if (fault === 'failure') throw new Error('No printer');
  };
}

test('an empty project', async ({ page, saveScreenshot }) => {
  await openShareSheet(page);
  await saveScreenshot('share-01-empty');
});

test('a project', async ({ page, saveScreenshot }) => {
  await page.route(LINK_ROUTES, () => {});
  await openMeshProject(page);
  await openShareSheet(page);
  await saveScreenshot('share-02-computing');
  await pressButton(page, 'Cancel');
  await page.unrouteAll();
  await page.route(LINK_ROUTES, (route) => route.fulfill(SERVER_ERROR));
  await pressButton(page, 'Compute');
  await getButton(page, 'Retry').first().waitFor();
  await dismissToast(page);
  await saveScreenshot('share-03-server-error');
  await page.context().setOffline(true);
  await saveScreenshot('share-04-offline');
  await page.unrouteAll();
  await page.context().setOffline(false);
  await pressButton(page, 'Retry');
  await getButton(page, 'Links as CSV').waitFor();
  await saveScreenshot('share-05-ready');
  await captureDocument(page, 'share-07-pdf');
  await expandSheet(page);
  await scrollToText(page, /^One file/);
  await saveScreenshot('share-06-project-file');
});

test('a link', async ({ page, saveScreenshot }) => {
  await openMeshProject(page);
  await placeReceiver(page, RECEIVER_COORDINATES);
  await openReportSheet(page);
  await saveScreenshot('report-01-formats');
  await captureDocument(page, 'report-02-pdf');
  await page.evaluate(breakPrinter, 'failure');
  await pressButton(page, 'PDF report');
  await saveScreenshot('report-03-failed');
  await dismissToast(page);
  await page.evaluate(breakPrinter, 'stall');
  await getButton(page, 'PDF report').dblclick();
  await saveScreenshot('report-04-busy');
});

test('a link without a current budget', async ({ page, saveScreenshot }) => {
  await openMeshProject(page);
  await page.route(/\/link$/, (route) =>
    route.request().postDataJSON()?.transmitter.lat === 37.44
      ? route.fulfill(SERVER_ERROR)
      : route.continue()
  );
  await placeReceiver(page, RECEIVER_COORDINATES);
  await dismissToast(page);
  await openReportSheet(page);
  await saveScreenshot('report-05-no-talk-back');
  await page.context().setOffline(true);
  await dismissToast(page);
  await dragPin(page, MESH_POSITIONS.Mestas, { lat: 37.56, lon: -105.2 });
  await page.getByText(/needs a new budget/).waitFor();
  await saveScreenshot('report-06-stale');
});
