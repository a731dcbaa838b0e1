import {defineConfig} from '@playwright/test';
import {findChromiumPath} from './test/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4817);
const baseURL = `http://127.0.0.1:${port}`;
const viteOptions = `--config dev/vite.config.mts --outDir ../build/preview-${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `build/playwright-${port}`,
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    launchOptions: {executablePath: findChromiumPath()},
  },
  webServer: {
    command: `vite build ${viteOptions} --logLevel warn && vite preview ${viteOptions} --port ${port} --strictPort`,
    cwd: __dirname,
    url: baseURL,
    timeout: 300_000,
  },
});
