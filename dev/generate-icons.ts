// Renders the artwork to the PNG files in assets/.

import path from 'node:path';

import { chromium } from '@playwright/test';

import { createChromiumLaunchOptions } from './chromium';
import { SVG_BY_FILE_NAME } from './icon-artwork';
import { REPOSITORY_DIRECTORY } from './project-paths';

const ICON_SIZE_PX = 1024;

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(createChromiumLaunchOptions());
  const page = await browser.newPage({
    viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX },
  });
  for (const [fileName, svg] of Object.entries(SVG_BY_FILE_NAME)) {
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({
      path: path.join(REPOSITORY_DIRECTORY, 'assets', fileName),
      omitBackground: true,
    });
    console.log(`Wrote assets/${fileName}`);
  }
  await browser.close();
}

generateIcons();
