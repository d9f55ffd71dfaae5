import path from 'node:path';

import { type Page, test as base } from '@playwright/test';

import {
  emulateSafeArea,
  openPreview,
} from '../../test/e2e/support/preview-page';
import { REPOSITORY_DIRECTORY } from '../project-paths';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
/** Longer than a sheet's animation. */
const ANIMATION_WAIT_MS = 600;

/**
 * Browsers have no system font scale, so this enlarges each text as a phone would: up to the
 * `maxFontSizeMultiplier` prop, which it reads from the React element. It runs in the page.
 */
function emulateFontScale(fontScale: number) {
  window.previewFontScale = fontScale;

  function findScaleLimit(element) {
    const fiberKey = Object.keys(element).find((key) =>
      key.startsWith('__reactFiber')
    );
    let fiber = element[fiberKey];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier)
      fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? fontScale;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll(
      '[dir="auto"]:not([data-scaled]), [dir="auto"] > span:not([data-scaled])'
    )) {
      const scale = Math.min(fontScale, findScaleLimit(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = '';
      element.style.setProperty(
        'font-size',
        `${parseFloat(fontSize) * scale}px`
      );
      element.style.setProperty(
        'line-height',
        `${parseFloat(lineHeight) * scale}px`
      );
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Opens the preview, and provides `saveScreenshot(name)`, which writes `screenshots/<project>/<name>.png`. */
export const test = base.extend<{
  saveScreenshot: (name: string) => Promise<void>;
}>({
  saveScreenshot: async ({ page }, provide, { project }) => {
    const { insets, fontScale } = project.metadata;
    await emulateSafeArea(page, insets);
    if (fontScale !== 1) await page.addInitScript(emulateFontScale, fontScale);
    await openPreview(page);
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.waitForFunction(
        () =>
          !window.previewMap ||
          (window.previewMap.loaded() && !window.previewMap.isMoving())
      );
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
    });
  },
});

export async function dismissToast(page: Page) {
  await page
    .getByRole('button', { name: 'Dismiss' })
    .dispatchEvent('click', undefined, { timeout: 2000 })
    .catch(() => {});
}

export async function scrollToText(page: Page, text: string | RegExp) {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));
}
