import type {Page} from '@playwright/test';
import axe from 'axe-core';

// This rule needs all of a control's text in its name. Here a name stays fixed
// ("Correct, /r/"), and a live count, clock or subtitle is its value or hint.
const RULES = {'label-content-name-mismatch': {enabled: false}};

/** Runs axe-core and describes each serious or critical violation. */
export async function listAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(
    rules => window.axe.run('#root', {rules, resultTypes: ['violations']}),
    RULES,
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
