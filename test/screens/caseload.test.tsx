import {screen, within} from '@testing-library/react-native';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
  NOW,
} from '../support/factories';
import type {TestSetup} from '../support/openTestStore';
import {
  chooseOption,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';

const SEARCH_LABEL = 'Search name or diagnosis';
const amara = buildClient({firstName: 'Amara', lastInitialOrName: ''});
const maya = buildClient({reevaluationDate: '2027-09-01'});
const zoe = buildClient({firstName: 'Zoë', lastInitialOrName: 'O’Hara'});
const owen = buildClient({
  firstName: 'Owen',
  lastInitialOrName: '',
  status: 'discharged',
});

async function openCaseload(setup: TestSetup) {
  const device = await renderApp(setup);
  await openTab('Caseload');
  return device;
}

/** FlashList recycles views, so rows are ordered by the `index` prop of their container. */
function listRowNames() {
  return screen
    .queryAllByRole('button', {name: /^(Amara|Maya|Owen|Zoë)/})
    .map(row => {
      let container = row;
      while (container.props.index === undefined && container.parent) {
        container = container.parent;
      }
      return {
        index: container.props.index,
        label: row.props.accessibilityLabel,
      };
    })
    .sort((first, second) => first.index - second.index)
    .map(({label}) => label.split(',')[0]);
}

it('acceptance check 1: the caseload is empty on a fresh install', async () => {
  await openCaseload({});

  expect(
    screen.getByRole('heading', {name: 'No clients yet'}),
  ).toBeOnTheScreen();
});

it('shows no placeholder under a client without a birth date or diagnosis', async () => {
  await openCaseload({clients: [amara]});

  const row = screen.getByRole('button', {name: /^Amara/});

  expect(within(row).queryByText('—')).toBeNull();
});

it('shows age, diagnosis, due dates, due goals and minutes in a row', async () => {
  const client = buildClient({
    dob: '2021-09-01',
    diagnoses: ['Stuttering', 'Autism'],
    setting: 'school',
    planReviewDate: '2027-01-08',
    serviceMinutes: 60,
  });

  await openCaseload({
    clients: [client],
    goals: [buildGoal(client, {targetDate: '2027-01-29'}), buildGoal(client)],
    sessionRecords: [buildSessionRecord(client)],
  });

  expect(
    screen.getByRole('button', {
      name: 'Maya Reyes, 5;4 · Stuttering, IEP 3 days overdue, 1 goal due, 30 of 60 min',
    }),
  ).toBeOnTheScreen();
});

it.each([
  ['Active 1', ['Maya Reyes']],
  ['Discharged 1', ['Owen']],
  ['All', ['Maya Reyes', 'Owen']],
])('filters by %s', async (filter, expected) => {
  await openCaseload({clients: [owen, maya]});

  await chooseOption(filter);

  expect(listRowNames()).toEqual(expected);
});

it('searches without regard to case, accents and apostrophe style', async () => {
  await openCaseload({clients: [maya, zoe]});

  await typeText(SEARCH_LABEL, "ZOE o'hara ");

  expect(listRowNames()).toEqual(['Zoë O’Hara']);
});

it('offers the matches that the filter hides', async () => {
  await openCaseload({clients: [maya, owen]});
  await typeText(SEARCH_LABEL, 'owen');

  await pressButton('Show all clients');

  expect(listRowNames()).toEqual(['Owen']);
});

it.each([
  ['Name', ['Amara', 'Maya Reyes', 'Zoë O’Hara']],
  ['Next due', ['Zoë O’Hara', 'Maya Reyes', 'Amara']],
  ['Last seen', ['Maya Reyes', 'Zoë O’Hara', 'Amara']],
])('sorts by %s', async (sortOrder, expected) => {
  await openCaseload({
    clients: [zoe, maya, amara],
    goals: [buildGoal(zoe, {targetDate: '2027-05-01'})],
    sessionRecords: [
      buildSessionRecord(amara),
      buildSessionRecord(zoe, [], {date: NOW - 1}),
    ],
  });

  await pressButton('Sort');
  await chooseOption(sortOrder);

  expect(listRowNames()).toEqual(expected);
});

it('keeps the clients listed when their sessions cannot be read', async () => {
  const device = await renderApp({clients: [maya]});
  device.conditions.add('readsFail');

  await openTab('Caseload');

  expect(screen.getByText(/Couldn’t load minutes/)).toBeOnTheScreen();
  expect(listRowNames()).toEqual(['Maya Reyes']);
});

it('starts a session for a client without goals', async () => {
  await openCaseload({clients: [maya]});

  await pressButton('Start session, Maya Reyes');

  expect(await screen.findByRole('button', {name: 'Finish'})).toBeOnTheScreen();
});
