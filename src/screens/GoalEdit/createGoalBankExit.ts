import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

/** Removes the Goal Bank's screens from the stack and shows the client's goals. */
export function createGoalBankExit(
  {routes}: NavigationState,
  clientId: string,
): NavigationAction {
  const remainingRoutes = routes.slice(
    0,
    routes.findIndex(route => route.name === 'GoalBank'),
  );
  const nextRoutes =
    remainingRoutes.at(-1)?.name === 'ClientDetail'
      ? remainingRoutes
      : [...remainingRoutes, {name: 'ClientDetail', params: {clientId}}];
  return CommonActions.reset({
    index: nextRoutes.length - 1,
    routes: nextRoutes,
  } as Parameters<typeof CommonActions.reset>[0]);
}
