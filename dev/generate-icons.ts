// Renders the artwork to the PNG files in assets/.

import path from 'node:path';

import { chromium } from '@playwright/test';

import { createChromiumLaunchOptions } from './chromium';
import { SVG_BY_FILE_NAME } from './icon-artwork';
import { MAP_IMAGE_SIZE_PX, MAP_SVG_BY_FILE_NAME } from './map-artwork';
import { REPOSITORY_DIRECTORY } from './project-paths';

const ICON_SIZE_PX = 1024;

async function renderImages(
  svgByFileName: Record<string, string>,
  sizePx: number
): Promise<void> {
  const browser = await chromium.launch(createChromiumLaunchOptions());
  const page = await browser.newPage({
    viewport: { width: sizePx, height: sizePx },
  });
  for (const [fileName, svg] of Object.entries(svgByFileName)) {
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({
      path: path.join(REPOSITORY_DIRECTORY, 'assets', fileName),
      omitBackground: true,
    });
    console.log(`Wrote assets/${fileName}`);
  }
  await browser.close();
}

renderImages(SVG_BY_FILE_NAME, ICON_SIZE_PX);
renderImages(MAP_SVG_BY_FILE_NAME, MAP_IMAGE_SIZE_PX);
