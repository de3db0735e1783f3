import {screen} from '@testing-library/react-native';
import {buildClient, buildGoal, buildSessionRecord} from '../support/factories';
import {openTestStore, type TestSetup} from '../support/openTestStore';
import {
  chooseOption,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';

const maya = buildClient({
  precautions: 'Peanut allergy',
  notes: 'Likes trains',
  serviceMinutes: 60,
});

async function openClient(setup: TestSetup = {}) {
  const device = await renderApp({clients: [maya], ...setup});
  await openTab('Caseload');
  await pressButton(/^Maya Reyes/);
  return device;
}

async function chooseMenuAction(name: string) {
  await pressButton('More options');
  await pressButton(name);
}

it('pins the precautions on another tab', async () => {
  await openClient();

  await openTab('Sessions');

  expect(
    screen.getByRole('button', {name: 'Precautions: Peanut allergy'}),
  ).toBeOnTheScreen();
});

it('shows notes and service minutes in the profile details', async () => {
  await openClient();

  await chooseMenuAction('Profile details');

  expect(screen.getByText('Likes trains')).toBeOnTheScreen();
  expect(screen.getByText('60 min per week')).toBeOnTheScreen();
});

it('moves a discharged client to the Discharged filter', async () => {
  await openClient();

  await chooseMenuAction('Discharge');
  await pressButton('Back');
  await chooseOption('Discharged 1');

  expect(
    screen.getByRole('button', {name: /^Maya Reyes.*Discharged/}),
  ).toBeOnTheScreen();
});

it('offers Start session again after reactivation', async () => {
  await openClient();
  await chooseMenuAction('Discharge');

  await pressButton('Reactivate');

  expect(screen.getByRole('button', {name: 'Start session'})).toBeOnTheScreen();
});

describe('deleting a client', () => {
  it('removes only that client’s goals, sessions and trials', async () => {
    const clients = [maya, buildClient({firstName: 'Noah'})];
    const device = await openClient({
      clients,
      goals: clients.map(client => buildGoal(client)),
      sessionRecords: clients.map(client =>
        buildSessionRecord(client, [{correct: 1}], {groupSessionId: 'group'}),
      ),
    });

    await chooseMenuAction('Delete client');
    await pressButton('Delete');

    expect(screen.getByRole('radio', {name: 'Active 1'})).toBeOnTheScreen();
    screen.unmount();
    const {database} = await openTestStore({device});
    const rows = await database.execute(
      `SELECT clientId FROM goals UNION ALL SELECT clientId FROM sessions
       UNION ALL SELECT clientId FROM trial_targets LEFT JOIN sessions ON sessions.id = sessionId`,
    );
    expect(rows).toEqual(Array(3).fill({clientId: clients[1]?.id}));
  });

  it('keeps the client when cancelled', async () => {
    await openClient();

    await chooseMenuAction('Delete client');
    await pressButton('Cancel');

    expect(screen.getByRole('heading', {name: 'Maya Reyes'})).toBeOnTheScreen();
  });

  it('keeps the client and reports a failed write', async () => {
    const device = await openClient();
    device.conditions.add('writesFail');

    await chooseMenuAction('Delete client');
    await pressButton('Delete');

    expect(screen.getByText(/Nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Maya Reyes'})).toBeOnTheScreen();
  });

  it('closes an edited form without a discard prompt', async () => {
    await openClient();
    await pressButton('Edit client');
    await typeText('First name', 'May');

    await pressButton('Delete client');
    await pressButton('Delete');

    expect(
      screen.getByRole('heading', {name: 'No clients yet'}),
    ).toBeOnTheScreen();
  });
});
