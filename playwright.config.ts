import {defineConfig} from '@playwright/test';
import {createBrowserConfig} from './test/support/browserConfig';

// Only a development build logs React's warnings.
export default defineConfig(createBrowserConfig(4817, 'development'), {
  testDir: 'test/e2e',
});
