import {useLazyModule} from '@hooks/useLazyModule';
import type {GoalTemplate} from '../types';

function loadGoalCatalog(): Promise<{GOAL_TEMPLATES: GoalTemplate[]}> {
  return import('../catalog');
}

/** Undefined until the templates have loaded. */
export function useGoalTemplates(): GoalTemplate[] | undefined {
  return useLazyModule(loadGoalCatalog)?.GOAL_TEMPLATES;
}
