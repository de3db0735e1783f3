import {createSelector} from '@reduxjs/toolkit';
import {roundQuotient} from '@helpers/numbers';
import {selectActiveClients, selectClients} from '@modules/clients';
import {isGoalActive, selectGoalsByClientId, type Goal} from '@modules/goals';
import type {RootState} from '@store/types';
import {countDiagnoses} from './helpers/countDiagnoses';
import type {CaseloadTotals, DiagnosisShare} from './types';

const selectActiveClientsGoals = createSelector(
  selectActiveClients,
  selectGoalsByClientId,
  (clients, goalsByClientId) =>
    clients.flatMap(client => goalsByClientId.get(client.id) ?? []),
);

/** The not_started and in_progress goals of active clients. */
export const selectActiveGoals: (state: RootState) => Goal[] = createSelector(
  selectActiveClientsGoals,
  goals => goals.filter(isGoalActive),
);

export const selectCaseloadTotals: (state: RootState) => CaseloadTotals =
  createSelector(
    selectClients,
    selectActiveClients,
    selectActiveClientsGoals,
    selectActiveGoals,
    (clients, activeClients, goals, activeGoals) => {
      const metCount = goals.filter(goal => goal.status === 'met').length;
      const goalCount = metCount + activeGoals.length;
      return {
        clientCount: clients.length,
        activeClientCount: activeClients.length,
        activeGoalCount: activeGoals.length,
        attainmentPct:
          goalCount === 0 ? null : roundQuotient(metCount * 100, goalCount),
      };
    },
  );

export const selectDiagnosisShares: (state: RootState) => DiagnosisShare[] =
  createSelector(selectActiveClients, countDiagnoses);
