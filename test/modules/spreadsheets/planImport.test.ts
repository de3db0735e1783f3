import {selectClients} from '@modules/clients';
import {selectClientGoals} from '@modules/goals';
import {importClients} from '@modules/spreadsheets';
import {buildClient, buildGoal} from '../../support/factories';
import {openTestStore} from '../../support/openTestStore';
import {planFile} from './planFile';

const GOAL_ROWS = `Name,DOB,Domain,Goal
Ada Lund,4/17/19,Voice,Hum a scale.
Ben Ames,,Fluency,Pause between phrases.
"LUND, ADA",2019-04-17,Language,Retell a story.`;

const ada = buildClient({
  firstName: 'Ada',
  lastInitialOrName: 'Lund',
  dob: '2019-04-17',
  siteName: 'Alder',
  diagnoses: ['Autism'],
});

describe('merging rows', () => {
  it('merges the rows of one client', async () => {
    const plan = await planFile(GOAL_ROWS);

    expect(plan.plannedClients.map(({goals}) => goals.length)).toEqual([2, 1]);
  });

  it('keeps namesakes with different birth dates apart, and says so', async () => {
    const plan = await planFile('Name,DOB\nAda Lund,4/17/19\nAda Lund,5/20/12');

    expect(plan.clients).toHaveLength(2);
    expect(plan.problems).toMatchObject([{rowNumber: 3}]);
  });

  it('leaves out a row that could be either of two namesakes', async () => {
    const plan = await planFile(
      'Name,DOB,Goal\nAda Lund,,Hum\nAda Lund,4/17/19,\nAda Lund,5/20/12,',
    );

    expect(plan.goals).toEqual([]);
    expect(plan.problems[0]?.message).toMatch(/More than one client/);
  });

  it('gives a nameless goal row to the client above, and says so', async () => {
    const plan = await planFile('Name,Goal\nAda Lund,Hum\n,Pause');

    expect(plan.goals).toHaveLength(2);
    expect(plan.problems[0]?.message).toMatch(/goes to Ada Lund/);
  });

  it('does not give a nameless goal row to a client above a rejected row', async () => {
    const plan = await planFile('Name,Goal\nAda Lund,Hum\n1234,Sing\n,Pause');

    expect(plan.goals).toMatchObject([{text: 'Hum'}]);
  });

  it.each(['Total: 1', 'Generated on Jan 4', 'Ben,Hum, then sing'])(
    'reports and leaves out the row "%s"',
    async row => {
      const plan = await planFile(`Name,Goal\nAda Lund,Hum\n${row}`);

      expect(plan.clients).toHaveLength(1);
      expect(plan.problems).toMatchObject([{rowNumber: 3}]);
    },
  );

  it('ignores a row that has values only in dropped columns', async () => {
    const plan = await planFile('Name,Phone\nAda Lund,555-0100\n,555-0101');

    expect(plan.problems).toEqual([]);
  });
});

describe('a saved client', () => {
  const savedClients = [ada];

  it('has blank values filled, and keeps the primary diagnosis', async () => {
    const plan = await planFile(
      'Name,IEP due,Diagnosis\nAda Lund,5/20/27,Stuttering',
      {savedClients},
    );

    expect(plan.clients).toMatchObject([
      {
        id: ada.id,
        planReviewDate: '2027-05-20',
        diagnoses: ['Autism', 'Stuttering'],
      },
    ]);
  });

  it('keeps a value that the file contradicts, and reports it', async () => {
    const plan = await planFile('Name,Site\nAda Lund,Birch', {savedClients});

    expect(plan).toMatchObject({clients: [], conflictCount: 1});
    expect(plan.problems[0]?.message).toMatch(/saved “Alder” is kept/);
  });

  it('takes the contradicting value when shouldOverwrite is set', async () => {
    const plan = await planFile('Name,Site\nAda Lund,Birch', {
      savedClients,
      shouldOverwrite: true,
    });

    expect(plan.clients).toMatchObject([{id: ada.id, siteName: 'Birch'}]);
  });

  it('is matched by last initial and birth date', async () => {
    const plan = await planFile('Name,DOB\nAda Lund,4/17/19', {
      savedClients: [{...ada, lastInitialOrName: 'L.'}],
    });

    expect(plan).toMatchObject({clients: [], unchangedClientCount: 1});
  });
});

describe('importClients', () => {
  it('adds nothing when the same file is imported again', async () => {
    const {store} = await openTestStore();
    await store.dispatch(
      importClients((await planFile(GOAL_ROWS)).plannedClients),
    );

    const plan = await planFile(GOAL_ROWS, {
      savedClients: selectClients(store.getState()),
      savedGoals: Object.values(store.getState().goals),
    });

    expect(plan).toMatchObject({clients: [], unchangedClientCount: 2});
  });

  it('puts new goals after the saved ones', async () => {
    const savedGoal = buildGoal(ada, {text: 'Say /r/.', sortIndex: 4});
    const {store} = await openTestStore({clients: [ada], goals: [savedGoal]});
    const plan = await planFile(GOAL_ROWS, {savedClients: [ada]});

    await store.dispatch(importClients(plan.plannedClients));

    expect(selectClientGoals(store.getState(), ada.id)).toMatchObject([
      {text: 'Say /r/.'},
      {text: 'Hum a scale.'},
      {text: 'Retell a story.'},
    ]);
  });

  it('writes no client when a goal cannot be written', async () => {
    const {store, database} = await openTestStore();
    const plan = await planFile(GOAL_ROWS);
    plan.goals.at(-1)!.targetPct = 0;

    await expect(
      store.dispatch(importClients(plan.plannedClients)),
    ).rejects.toThrow();

    expect(await database.execute('SELECT id FROM clients')).toEqual([]);
    expect(selectClients(store.getState())).toEqual([]);
  });
});
