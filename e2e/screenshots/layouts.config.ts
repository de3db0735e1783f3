import {defineConfig} from '@playwright/test';
import {createPreviewConfig} from '../support/createPreviewConfig';

export default defineConfig(createPreviewConfig(), {
  testDir: '.',
  projects: [
    {name: 'small', use: {viewport: {width: 320, height: 568}}},
    {name: 'tablet', use: {viewport: {width: 820, height: 1180}}},
    {name: 'large-text'},
  ],
});
