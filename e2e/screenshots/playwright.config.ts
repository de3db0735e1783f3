import {defineConfig} from '@playwright/test';
import {createPreviewConfig} from '../support/createPreviewConfig';

export default defineConfig(createPreviewConfig(), {
  testDir: '.',
  projects: [
    {name: 'light', use: {colorScheme: 'light'}},
    {name: 'dark', use: {colorScheme: 'dark'}},
  ],
});
