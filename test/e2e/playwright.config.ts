import { defineConfig } from '@playwright/test';

import { previewConfig } from './support/preview-config';

export default defineConfig(previewConfig);
