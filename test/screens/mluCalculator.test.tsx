import {act, screen} from '@testing-library/react-native';
import {mluSampleTable} from '@modules/mlu';
import {buildClient} from '../support/factories';
import {
  enterUtterance,
  openClientTab,
  openTool,
} from '../support/measureActions';
import {buildMluSample} from '../support/measureFactories';
import {
  advanceTime,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/renderApp';

const client = buildClient({dob: '2024-01-02'});

async function openCalculator() {
  const device = await renderApp({clients: [client]});
  await openTool('MLU Calculator');
  return device;
}

async function openSavedSample() {
  const device = await renderApp({
    clients: [client],
    seed: transaction =>
      mluSampleTable.save(transaction, [buildMluSample(client)]),
  });
  await openClientTab('Maya', 'MLU');
  await pressButton(/^Jan 11, 2027/);
  return device;
}

it('acceptance check 8: three utterances at 36 months give an MLU of 2.67', async () => {
  await openCalculator();
  await typeText('Age in months', '36');
  await enterUtterance('dog run');
  await enterUtterance('he jumped');
  await enterUtterance("mommy's car");

  expect(screen.getByLabelText('MLU: 2.67')).toBeOnTheScreen();
  expect(screen.getByText('Within range')).toBeOnTheScreen();
  expect(screen.getByText(/Miller & Chapman \(1981\)/)).toBeOnTheScreen();
  expect(screen.getByText('he jump+ed')).toBeOnTheScreen();
});

it.each(['17', '73'])(
  'says that no norm is available at %s months',
  async ageText => {
    await openCalculator();
    await typeText('Age in months', ageText);

    expect(screen.getByText(/^No norm is available/)).toBeOnTheScreen();
  },
);

it('adds each line of a paste, and drops the hint at 50 utterances', async () => {
  await openCalculator();
  await typeText('Utterance', 'he jumped\n'.repeat(49));
  expect(screen.getByText(/recommended\. 1 to go/)).toBeOnTheScreen();
  await enterUtterance('two cats');

  expect(screen.getByLabelText('Utterances: 50')).toBeOnTheScreen();
  expect(screen.queryByText(/recommended/)).toBeNull();
});

it('keeps a refused paste in the field', async () => {
  const text = `dog run\n${'word '.repeat(200)}`;
  await openCalculator();
  await typeText('Utterance', text);

  expect(screen.getByText(/up to 500 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Utterance').props.value).toBe(text);
});

it('marks and leaves out fillers and unintelligible speech', async () => {
  await openCalculator();
  await typeText('Utterance', 'um\nI want xxx');

  expect(screen.getByText(/^Left out: only fillers/)).toBeOnTheScreen();
  expect(screen.getByText('Left out: unintelligible')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

it.each(['goed', 'Whole utterance'])(
  'overrides the count of "%s"',
  async label => {
    await openCalculator();
    await enterUtterance('he goed');
    await pressButton(/^he goed/);
    await pressButton(`Increase, ${label}`);
    await pressButton('Done');

    expect(
      screen.getByRole('button', {name: 'he goed, 3 morphemes, Edited'}),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('MLU: 3.00')).toBeOnTheScreen();
  },
);

it('restores a deleted utterance with Undo', async () => {
  await openCalculator();
  await typeText('Utterance', 'dog run\nhe jumped');
  await pressButton(/^dog run/);
  await pressButton('Delete');
  expect(screen.getByLabelText('MLU: 3.00')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(screen.getByLabelText('MLU: 2.50')).toBeOnTheScreen();
});

it('restores the utterances and the half-typed one after a kill', async () => {
  const device = await openCalculator();
  await enterUtterance('he jumped');
  await typeText('Utterance', 'two ca');
  await relaunchApp(device);
  await openTool('MLU Calculator');

  expect(await screen.findByLabelText('MLU: 3.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Utterance')).toHaveDisplayValue('two ca');
});

it('saves with the client’s age, and includes the utterance still in the field', async () => {
  await renderApp({clients: [client]});
  await openClientTab('Maya', 'MLU');
  await pressButton('New MLU sample');
  await enterUtterance('dog run');
  await typeText('Utterance', 'he jumped');
  await pressButton('Save');

  expect(
    screen.getByRole('button', {name: 'Jan 11, 2027, MLU 2.50, Within range'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('2 utterances · Age 3;0')).toBeOnTheScreen();
});

it('refuses to save with an age that is not a number', async () => {
  await openSavedSample();
  await typeText('Age in months', '3;0');
  await pressButton('Save');

  expect(
    screen.getByText('Correct the marked field, then save.'),
  ).toBeOnTheScreen();
});

it('takes the age on the changed date', async () => {
  const {services} = await openSavedSample();
  await pressButton('More options');
  await pressButton('Change the date');
  act(() =>
    services.DateTimePicker.mock.lastCall[0].onConfirm(new Date(2026, 6, 11)),
  );
  await advanceTime();

  expect(screen.getByLabelText('Age in months')).toHaveDisplayValue('30');
});

it('leaves a saved sample unchanged until its edits are saved', async () => {
  await openSavedSample();
  await enterUtterance('go');
  await pressButton('Back');
  await pressButton(/MLU 2\.50.*Unsaved changes/);
  await pressButton('Save');

  expect(
    screen.getByRole('button', {name: /^Jan 11, 2027/}),
  ).toHaveAccessibleName('Jan 11, 2027, MLU 2.00, Below range');
});

it('deletes a saved sample after confirmation', async () => {
  await openSavedSample();
  await pressButton('More options');
  await pressButton('Delete sample');
  await pressButton('Delete');

  expect(screen.getByText('No MLU samples yet')).toBeOnTheScreen();
});

it('charts the MLU against the age band on the Progress tab', async () => {
  await openSavedSample();
  await pressButton('Back');
  await openTab('Progress');

  expect(
    await screen.findByRole('img', {name: /^MLU over samples.*MLU 2\.50/}),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Mean ± 1 SD · Miller & Chapman (1981)'),
  ).toBeOnTheScreen();
});
