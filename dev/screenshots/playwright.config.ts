import { defineConfig } from '@playwright/test';

import { previewConfig } from '../../test/e2e/support/preview-config';

const PHONE = {
  viewport: { width: 390, height: 844 },
  metadata: { insets: { top: 54, bottom: 34 } },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  metadata: { insets: { top: 20, bottom: 0 } },
};
const TABLET = {
  viewport: { width: 820, height: 1180 },
  metadata: { insets: { top: 24, bottom: 20 } },
};

function createProject(
  name,
  { viewport, metadata },
  colorScheme,
  fontScale = 1
) {
  return {
    name,
    metadata: { ...metadata, fontScale },
    use: {
      viewport,
      colorScheme,
      deviceScaleFactor: 1.5,
      reducedMotion: 'reduce',
    },
  };
}

export default defineConfig({
  ...previewConfig,
  timeout: 300_000,
  projects: [
    createProject('light-390', PHONE, 'light'),
    createProject('dark-390', PHONE, 'dark'),
    createProject('light-320', SMALL_PHONE, 'light'),
    createProject('dark-320', SMALL_PHONE, 'dark'),
    createProject('large-text-390', PHONE, 'light', 2),
    createProject('tablet-820', TABLET, 'light'),
  ],
});
