import {defineConfig} from '@playwright/test';
import {createPreviewConfig} from './e2e/support/createPreviewConfig';

export default defineConfig(createPreviewConfig(), {
  projects: [
    {name: 'journeys', testDir: 'e2e', testIgnore: 'screenshots/**'},
    // The screenshot specs visit every screen and state; here each visit is scanned instead.
    ...(['light', 'dark'] as const).map(colorScheme => ({
      name: `accessibility-${colorScheme}`,
      testDir: 'e2e/screenshots',
      use: {colorScheme},
    })),
  ],
});
