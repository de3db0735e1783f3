import type {Page} from '@playwright/test';
import axe from 'axe-core';

/** Runs axe-core and describes each serious or critical violation. */
export async function listAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    window.axe.run('#root', {resultTypes: ['violations']}),
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        node =>
          `${id}: ${node.any[0]?.message ?? ''} ${node.html.slice(0, 200)}`,
      ),
    );
}
