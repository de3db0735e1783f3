import {useMemo, useState} from 'react';
import {toggleItem} from '@helpers/collections';
import {useAppSelector} from '@hooks/useStore';
import {selectClients, type ClientSetting} from '@modules/clients';
import {selectGoalsByClientId, type GoalDomain} from '@modules/goals';
import type {ParsedRows} from '../importing/parseRows';
import {planImport} from '../importing/planImport';
import type {ImportedGoal, ImportPlan, PlannedClient} from '../types';

export interface ImportReview {
  /** Its goals carry the chosen domains, and its new clients the chosen setting. */
  plan: ImportPlan;
  includedClients: PlannedClient[];
  /** The included goals that have no domain yet. */
  unresolvedGoals: ImportedGoal[];
  excludedClientIds: string[];
  toggleClient(clientId: string): void;
  chooseDomain(goals: ImportedGoal[], domain: GoalDomain): void;
  setting: ClientSetting | null;
  chooseSetting(setting: ClientSetting | null): void;
  shouldOverwrite: boolean;
  setShouldOverwrite(shouldOverwrite: boolean): void;
}

/** The import plan for `parsedRows`, with the clinician's choices applied. */
export function useImportReview(parsedRows: ParsedRows): ImportReview {
  const savedClients = useAppSelector(selectClients);
  const goalsByClientId = useAppSelector(selectGoalsByClientId);
  const [shouldOverwrite, setShouldOverwrite] = useState(false);
  const [setting, chooseSetting] = useState<ClientSetting | null>(null);
  const [excludedClientIds, setExcludedClientIds] = useState<string[]>([]);
  const [domainsByKey, setDomainsByKey] = useState<Record<string, GoalDomain>>(
    {},
  );
  const basePlan = useMemo(
    () =>
      planImport(parsedRows, {savedClients, goalsByClientId, shouldOverwrite}),
    [goalsByClientId, parsedRows, savedClients, shouldOverwrite],
  );
  const plan = useMemo(
    () => ({
      ...basePlan,
      clients: basePlan.clients.map(planned => ({
        ...planned,
        client: planned.savedClient
          ? planned.client
          : {...planned.client, setting},
        goals: planned.goals.map(goal => ({
          ...goal,
          domain: domainsByKey[goal.key] ?? goal.domain,
        })),
      })),
    }),
    [basePlan, domainsByKey, setting],
  );
  const includedClients = plan.clients.filter(
    ({client}) => !excludedClientIds.includes(client.id),
  );
  return {
    plan,
    includedClients,
    unresolvedGoals: includedClients.flatMap(({goals}) =>
      goals.filter(goal => goal.domain === null),
    ),
    excludedClientIds,
    toggleClient: clientId =>
      setExcludedClientIds(ids => toggleItem(ids, clientId)),
    chooseDomain: (goals, domain) =>
      setDomainsByKey(current => ({
        ...current,
        ...Object.fromEntries(goals.map(goal => [goal.key, domain])),
      })),
    setting,
    chooseSetting,
    shouldOverwrite,
    setShouldOverwrite,
  };
}
