import path from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';
import {getLaunchOptions} from './getLaunchOptions';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Serves a production build of the preview on PREVIEW_PORT (default 4173). */
export function createPreviewConfig(): PlaywrightTestConfig {
  const port = Number(process.env.PREVIEW_PORT ?? 4173);
  const viteOptions = '--config dev/vite.config.mts --logLevel error';
  return {
    outputDir: path.join(PROJECT_DIRECTORY, '.cache/playwright'),
    fullyParallel: true,
    timeout: 240_000,
    expect: {timeout: 15_000},
    reporter: 'list',
    use: {
      baseURL: `http://127.0.0.1:${port}`,
      actionTimeout: 20_000,
      viewport: {width: 390, height: 844},
      locale: 'en-US',
      timezoneId: 'America/New_York',
      permissions: ['clipboard-read', 'clipboard-write'],
      launchOptions: getLaunchOptions(),
    },
    webServer: {
      command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${port} --strictPort`,
      cwd: PROJECT_DIRECTORY,
      port,
      timeout: 300_000,
    },
  };
}
