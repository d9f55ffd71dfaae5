import type { Page } from '@playwright/test';
import type { GeoPoint } from '@ridgelink/protocol';

import type { ScreenPoint } from '../../../src/core/services/map-view';

/** Longer than the delay after which a pin can be dragged. */
const LONG_PRESS_MS = 600;

/** Sets CSS `env(safe-area-inset-*)`, which the app reads. Call it before `openPreview`. */
export async function emulateSafeArea(
  page: Page,
  insets: { top: number; bottom: number }
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Opens the map screen and waits until the map is drawn. */
export async function openPreview(page: Page): Promise<void> {
  await page.goto('/');
  await waitForMapIdle(page);
}

/** Waits until the camera is still and every source is drawn. */
export async function waitForMapIdle(page: Page): Promise<void> {
  await page.waitForFunction(() => window.previewMap !== undefined);
  await page.evaluate(async () => {
    const idle = window.previewMap.once('idle');
    window.previewMap.triggerRepaint();
    await idle;
  });
}

export async function jumpMapTo(
  page: Page,
  center: GeoPoint,
  zoom: number
): Promise<void> {
  await page.evaluate((camera) => void window.previewMap.jumpTo(camera), {
    center,
    zoom,
  });
  await waitForMapIdle(page);
}

/** The page coordinates of a position. */
function projectPosition(page: Page, position: GeoPoint): Promise<ScreenPoint> {
  return page.evaluate(({ lat, lon }) => {
    const { x, y } = window.previewMap.project([lon, lat]);
    const { left, top } = window.previewMap.getCanvas().getBoundingClientRect();
    return { x: left + x, y: top + y };
  }, position);
}

/** Taps exactly at a position. When that is out of view or covered, it pans there first. */
export async function tapMapAt(page: Page, position: GeoPoint): Promise<void> {
  await waitForMapIdle(page);
  await page.evaluate((center) => {
    const map = window.previewMap;
    const { x, y } = map.project(center);
    const { clientWidth, clientHeight } = map.getCanvas();
    // A click has whole-pixel coordinates, so this moves the position onto a whole pixel.
    const point = [
      [x, y],
      ...[3, 2, 4].map((divisor) => [clientWidth / 2, clientHeight / divisor]),
    ]
      .map((coordinates) => coordinates.map(Math.round))
      .find(([x, y]) => document.elementFromPoint(x, y) === map.getCanvas());
    if (!point) throw new Error('Panels cover every candidate tap point');
    const offset = [point[0] - clientWidth / 2, point[1] - clientHeight / 2];
    map.easeTo({ center, offset, animate: false });
  }, position);
  const { x, y } = await projectPosition(page, position);
  await page.mouse.click(Math.round(x), Math.round(y));
}

/** Long-presses the pin at `start` and drags it to `end`. Both must be in view. */
export async function dragPin(
  page: Page,
  start: GeoPoint,
  end: GeoPoint
): Promise<void> {
  await waitForMapIdle(page);
  const startPoint = await projectPosition(page, start);
  const endPoint = await projectPosition(page, end);
  await page.mouse.move(startPoint.x, startPoint.y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(endPoint.x, endPoint.y, { steps: 8 });
  await page.mouse.up();
}

/** The properties of the features that a layer draws in view, or at `position` when given. */
export async function queryLayerFeatures(
  page: Page,
  layerId: string,
  position?: GeoPoint
): Promise<Record<string, unknown>[]> {
  await waitForMapIdle(page);
  return page.evaluate(
    ({ layers, position }) => {
      const map = window.previewMap;
      const features = position
        ? map.queryRenderedFeatures(map.project(position), { layers })
        : map.queryRenderedFeatures({ layers });
      return features.map(({ properties }) => properties);
    },
    { layers: [layerId], position }
  );
}

/** A paint property of a layer, such as `line-color` or `fill-opacity`. */
export function getLayerPaint(
  page: Page,
  layerId: string,
  propertyName: string
): Promise<unknown> {
  return page.evaluate(
    ([id, name]) => window.previewMap.getPaintProperty(id, name),
    [layerId, propertyName]
  );
}
