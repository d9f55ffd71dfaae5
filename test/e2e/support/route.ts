import type { Page } from '@playwright/test';

import { waitForSheet } from './mesh';
import { pressButton } from './planner';
import { tapMapAt } from './preview-page';

/** Roughly the road from La Veta over Cucharas Pass, on the sample terrain. */
export const HIGHWAY_POINTS = [
  { lat: 37.508, lon: -105.008 },
  { lat: 37.462, lon: -105.038 },
  { lat: 37.415, lon: -105.062 },
  { lat: 37.379, lon: -105.1 },
  { lat: 37.322, lon: -105.072 },
  { lat: 37.245, lon: -105.05 },
];

/** Starts on the Routes tab, and leaves the drawing sheet open. */
export async function drawRoute(page: Page, points = HIGHWAY_POINTS) {
  await pressButton(page, 'Draw a route');
  await waitForSheet(page, 'Undo point');
  for (const point of points) await tapMapAt(page, point);
}

export async function waitForAnalysis(page: Page) {
  await page.getByLabel('Margin along the route').waitFor();
  await page.getByTestId('status-row').waitFor({ state: 'hidden' });
  await waitForSheet(page, 'Close');
}

/** Drags along the chart, and releases at `fraction` of its width. */
export async function dragRouteCursor(page: Page, fraction: number) {
  const box = (await page.getByTestId('route-chart').boundingBox())!;
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width / 5, y);
  await page.mouse.down();
  await page.mouse.move(box.x + fraction * box.width, y, { steps: 8 });
  await page.mouse.up();
}

/** Drags the open sheet to the top of the screen. */
export async function expandSheet(page: Page) {
  await waitForSheet(page, 'Close');
  const handleY =
    (await page.getByLabel('Bottom sheet handle').boundingBox())!.y + 6;
  const x = page.viewportSize()!.width / 2;
  await page.mouse.move(x, handleY);
  await page.mouse.down();
  await page.mouse.move(x, 30, { steps: 8 });
  await page.mouse.up();
  await waitForSheet(page, 'Close');
}
