import type {PlaywrightTestConfig} from '@playwright/test';
import {join} from 'node:path';
import {findChromiumPath} from './chromium';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

/** Builds and serves the preview on `PREVIEW_PORT`, or else on `defaultPort`. */
export function createBrowserConfig(
  defaultPort: number,
  mode: 'development' | 'production',
): PlaywrightTestConfig {
  const port = Number(process.env.PREVIEW_PORT ?? defaultPort);
  const baseURL = `http://127.0.0.1:${port}`;
  const viteOptions = `--config dev/vite.config.mts --mode ${mode} --outDir ../build/preview-${port}`;
  return {
    outputDir: join(PROJECT_DIRECTORY, `build/playwright-${port}`),
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 90_000,
    expect: {timeout: 15_000},
    reporter: 'list',
    use: {
      baseURL,
      actionTimeout: 15_000,
      viewport: {width: 390, height: 844},
      launchOptions: {executablePath: findChromiumPath()},
    },
    webServer: {
      // In development, React Navigation warns about minified component names.
      command: `vite build ${viteOptions} --minify ${mode === 'production'} --logLevel warn && vite preview ${viteOptions} --port ${port} --strictPort`,
      cwd: PROJECT_DIRECTORY,
      env: {NODE_ENV: mode},
      url: baseURL,
      timeout: 300_000,
    },
  };
}
