import {act, fireEvent, screen} from '@testing-library/react-native';
import {selectClients} from '@modules/clients';
import type {DateTimePickerProps} from '@services/types';
import type {TestDevice} from '../support/createTestDevice';
import {buildClient} from '../support/factories';
import {openTestStore, type TestSetup} from '../support/openTestStore';
import {
  advanceTime,
  chooseOption,
  openTab,
  pressButton,
  renderApp,
  toggleCheckbox,
  typeText,
} from '../support/renderApp';

async function openNewClientForm(setup: TestSetup = {}) {
  const device = await renderApp(setup);
  await openTab('Caseload');
  await pressButton('Add client');
  await typeText('First name', 'Maya');
  return device;
}

async function readSavedClients(device: TestDevice) {
  screen.unmount();
  const {store} = await openTestStore({device});
  return selectClients(store.getState());
}

it('acceptance check 2: a future date of birth blocks the save', async () => {
  const device = await openNewClientForm();

  await typeText('Date of birth', '01122027');
  await pressButton('Save');

  expect(
    screen.getByText('Date of birth can’t be in the future.'),
  ).toBeOnTheScreen();
  expect(await readSavedClients(device)).toEqual([]);
});

it.each([
  ['First name', '  ', 'Enter a first name.'],
  ['Date of birth', '02/30/2020', 'Enter a real date as MM/DD/YYYY.'],
  ['Date of birth', '01/01/1900', 'Check the year. Age can be at most 120.'],
  ['Service minutes', '0', 'Enter whole minutes from 1 to 9,999.'],
])('rejects %s "%s"', async (label, text, expectedMessage) => {
  await openNewClientForm();

  await typeText(label, text);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('opens the detail of a new client who has only a first name', async () => {
  await openNewClientForm();

  await pressButton('Save');

  expect(screen.getByRole('heading', {name: 'Maya'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Start session'})).toBeOnTheScreen();
});

it('saves the full profile', async () => {
  const device = await openNewClientForm();

  await typeText('Date of birth', '06151941');
  await toggleCheckbox('Aphasia');
  await toggleCheckbox('Dysphagia');
  await chooseOption('Dysphagia');
  await typeText('Other diagnosis', 'Stroke');
  await chooseOption('Skilled nursing');
  await typeText('Service minutes', '240');
  await chooseOption('Per month');
  await typeText('Re-evaluation date', '03012027');
  await typeText('Precautions', 'Fall risk');
  await pressButton('Save');

  expect(await readSavedClients(device)).toMatchObject([
    {
      dob: '1941-06-15',
      diagnoses: ['Dysphagia', 'Aphasia', 'Stroke'],
      setting: 'snf',
      serviceMinutes: 240,
      servicePeriod: 'month',
      reevaluationDate: '2027-03-01',
      precautions: 'Fall risk',
    },
  ]);
});

it('accepts a picked date of birth before 1970', async () => {
  const device = await openNewClientForm();
  const dob = new Date(1941, 5, 15);
  await pressButton('Calendar, Date of birth');
  const [picker] = device.services.DateTimePicker.mock.lastCall as unknown as [
    DateTimePickerProps,
  ];

  act(() => picker.onConfirm(dob));
  await pressButton('Save');

  expect(picker.minimumDate?.getTime()).toBeLessThan(dob.getTime());
  expect(await readSavedClients(device)).toMatchObject([{dob: '1941-06-15'}]);
});

it('saves once when Save is double-tapped', async () => {
  const device = await openNewClientForm();
  const saveButton = screen.getByRole('button', {name: 'Save'});

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(screen.queryByText('Already on your caseload?')).toBeNull();
  expect(await readSavedClients(device)).toHaveLength(1);
});

it('keeps the setting and clears the name after Save and add another', async () => {
  const device = await openNewClientForm();
  await chooseOption('School');

  await pressButton('Save and add another');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
  await typeText('First name', 'Noah');
  await pressButton('Save');

  expect(await readSavedClients(device)).toMatchObject([
    {firstName: 'Maya', setting: 'school'},
    {firstName: 'Noah', setting: 'school'},
  ]);
});

it.each([
  ['Save anyway', 2],
  ['Keep editing', 1],
])(
  'warns of a duplicate; %s leaves %i clients',
  async (answer, expectedCount) => {
    const device = await openNewClientForm({
      clients: [buildClient({lastInitialOrName: '', dob: '2021-09-01'})],
    });
    await typeText('Date of birth', '09012021');

    await pressButton('Save');
    await pressButton(answer);

    expect(await readSavedClients(device)).toHaveLength(expectedCount);
  },
);

it('reports a failed write and saves the same input on retry', async () => {
  const device = await openNewClientForm();
  device.conditions.add('writesFail');

  await pressButton('Save');
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  device.conditions.clear();
  await pressButton('Save');

  expect(await readSavedClients(device)).toMatchObject([{firstName: 'Maya'}]);
});

it('asks before discarding typed text', async () => {
  await openNewClientForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Maya');
});

it('shows an edit on the detail screen', async () => {
  await renderApp({clients: [buildClient()]});
  await openTab('Caseload');
  await pressButton(/^Maya Reyes/);

  await pressButton('Edit client');
  await typeText('Last name or initial', 'R.');
  await pressButton('Save');

  expect(screen.getByRole('heading', {name: 'Maya R.'})).toBeOnTheScreen();
});
