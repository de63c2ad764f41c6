import { defineConfig } from '@playwright/test';

import { browserConfig } from '../browser/config';

export default defineConfig(browserConfig, { testMatch: '*.journey.ts' });
