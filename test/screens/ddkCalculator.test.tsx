import {screen} from '@testing-library/react-native';
import {listDdkResults} from '@modules/ddk';
import {buildClient} from '../support/factories';
import {openTestStore} from '../support/openTestStore';
import {
  advanceTime,
  chooseOption,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/renderApp';
import {spendTimeInBackground} from '../support/timers';

const client = buildClient({dob: '2018-06-01'});

async function navigateToCalculator() {
  await openTab('Tools');
  await pressButton('DDK Calculator');
}

async function openCalculator() {
  const device = await renderApp({clients: [client]});
  await navigateToCalculator();
  return device;
}

async function typeMeasurement(
  count: string,
  seconds: string,
  countLabel = 'Syllables',
) {
  await typeText(countLabel, count);
  await typeText('Seconds', seconds);
}

async function tapSyllables(tapCount: number, intervalMs: number) {
  await pressButton('Start timer');
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await advanceTime(intervalMs);
    await pressButton('Tap for each syllable');
  }
}

async function saveToClient() {
  await pressButton('Save');
  await pressButton('Maya Reyes');
}

it('acceptance check 9: 30 syllables in 5 seconds give 6.0 syll/s', async () => {
  await openCalculator();

  await typeMeasurement('30', '5');

  expect(screen.getByText('6.0 syll/s')).toBeOnTheScreen();
});

it('gives SMR in sequences per second with syllables per second beside it', async () => {
  await openCalculator();
  await chooseOption('SMR /pətəkə/');

  await typeMeasurement('10', '7', 'Sequences');

  expect(screen.getByText('1.43 seq/s')).toBeOnTheScreen();
  expect(screen.getByText('Rate · 4.3 syll/s')).toBeOnTheScreen();
});

it.each(['0', '60.1', '-5', 'five'])('refuses %p seconds', async seconds => {
  await openCalculator();

  await typeMeasurement('30', seconds);

  expect(
    screen.getByText('Enter more than 0 and up to 60 seconds.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

it('accepts 60 seconds', async () => {
  await openCalculator();

  await typeMeasurement('300', '60');

  expect(screen.getByText('5.0 syll/s')).toBeOnTheScreen();
});

describe('comparison', () => {
  it('uses the age of the chosen client and names the source', async () => {
    await openCalculator();
    await typeMeasurement('20', '5.5');

    await pressButton(/^Client, /);
    await pressButton('Maya Reyes');

    expect(screen.getByText('Slower than typical')).toBeOnTheScreen();
    expect(
      screen.getByText('Typical at age 8: 3.5 to 4.9 s for 20 syllables'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Fletcher \(1972\)/)).toBeOnTheScreen();
  });

  it('says that a typed age of 15 has no norm', async () => {
    await openCalculator();

    await typeText('Age in years', '15');

    expect(screen.getByText(/^No norm is available/)).toBeOnTheScreen();
  });
});

describe('tapping', () => {
  it('divides the taps, less an undone one, by the time at Stop', async () => {
    await openCalculator();
    await tapSyllables(9, 200);
    await pressButton('Undo last tap');
    await advanceTime(200);

    await pressButton('Stop timer');

    expect(screen.getByText('4.0 syll/s')).toBeOnTheScreen();
  });

  it('keeps the count and the time of the last tap through a kill', async () => {
    const device = await openCalculator();
    await tapSyllables(6, 200);

    await relaunchApp(device, 30_000);
    await navigateToCalculator();

    expect(screen.getByLabelText('Syllables')).toHaveDisplayValue('6');
    expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('1.2');
  });

  it('stops at the last tap when the app enters the background', async () => {
    const device = await openCalculator();
    await tapSyllables(5, 200);

    await spendTimeInBackground(device, 20_000);

    expect(screen.getByRole('button', {name: 'Start timer'})).toBeOnTheScreen();
    expect(screen.getByText('5.0 syll/s')).toBeOnTheScreen();
  });

  it('stops after 60 seconds and says so', async () => {
    await openCalculator();
    await tapSyllables(5, 200);

    await advanceTime(59_000);

    expect(
      screen.getByText(/^The timer stopped at 60 seconds/),
    ).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores consecutive tasks for the client who was chosen once', async () => {
    const device = await openCalculator();
    await typeMeasurement('30', '5');
    await saveToClient();
    await advanceTime(1000);

    await chooseOption('AMR /kə/');
    await typeMeasurement('20', '5');
    await pressButton('Save');

    const {database} = await openTestStore({device});
    const results = await listDdkResults(database, client.id);
    expect(results.map(({task, rate}) => `${task} ${rate}`).sort()).toEqual([
      'AMR_ka 4',
      'AMR_pa 6',
    ]);
  });

  it('keeps the values when the write fails', async () => {
    const device = await openCalculator();
    await typeMeasurement('30', '5');
    device.conditions.add('writesFail');

    await saveToClient();

    expect(screen.getByText(/^Couldn’t save\./)).toBeOnTheScreen();
    expect(screen.getByText('6.0 syll/s')).toBeOnTheScreen();
  });

  it('deletes a saved result after confirmation', async () => {
    await openCalculator();
    await typeMeasurement('30', '5');
    await saveToClient();

    await pressButton(/^Delete DDK result/);
    await pressButton('Delete');

    expect(screen.queryByText(/^DDK \/pə\//)).toBeNull();
  });
});
