import {defineConfig} from '@playwright/test';
import type {AppOptions} from '../support/browserTest';
import {createBrowserConfig} from '../support/browserConfig';

export default defineConfig<AppOptions>(
  createBrowserConfig(4818, 'production'),
  {
    testDir: '.',
    use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
    projects: [
      {name: 'light'},
      {name: 'dark', use: {colorScheme: 'dark'}},
      {name: 'small', use: {viewport: {width: 320, height: 568}}},
      {name: 'large-text', use: {fontScale: 2}},
    ],
  },
);
