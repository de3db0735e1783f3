import {test as base, expect} from '@playwright/test';

/** Fails on an uncaught error, and on a request that leaves the preview's origin. */
export const test = base.extend({
  page: async ({page, baseURL}, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', error => violations.push(`Uncaught: ${error.stack}`));
    await page.route(
      url => url.protocol.startsWith('http') && url.origin !== baseURL,
      route => {
        violations.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(violations).toEqual([]);
  },
});

export {expect};
