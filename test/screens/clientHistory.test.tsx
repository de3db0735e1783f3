import {screen} from '@testing-library/react-native';
import {subMonths} from 'date-fns';
import {ddkResultTable} from '@modules/ddk';
import {
  buildClient,
  buildGoal,
  buildSessionRecord,
  NOW,
} from '../support/factories';
import {openClientHistory} from '../support/openClientHistory';
import {
  chooseOption,
  openTab,
  pressButton,
  typeText,
} from '../support/renderApp';

const maya = buildClient();
const goal = buildGoal(maya, {baselinePct: 20});

function buildMonthsAgo(monthCount: number, correct: number) {
  return buildSessionRecord(
    maya,
    [{goalId: goal.id, correct, incorrect: 10 - correct, cueLevel: 'minimal'}],
    {date: subMonths(NOW, monthCount).getTime()},
  );
}

const setup = {
  clients: [maya],
  goals: [goal],
  sessionRecords: [
    buildMonthsAgo(13, 3),
    buildMonthsAgo(6, 5),
    buildMonthsAgo(1, 7),
  ],
};

describe('Sessions tab', () => {
  it('logs a missed session in two taps, with undo', async () => {
    await openClientHistory('Sessions', setup);

    await pressButton('Log missed');
    await pressButton('Client absent');
    expect(screen.getByText('1 missed')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(screen.queryByText('1 missed')).toBeNull();
  });

  it('lists a DDK result under its month', async () => {
    const result = {
      id: 'ddk',
      clientId: maya.id,
      date: NOW,
      task: 'AMR_pa',
      count: 30,
      seconds: 5,
      rate: 6,
    } as const;

    await openClientHistory('Sessions', {
      ...setup,
      seed: transaction => ddkResultTable.save(transaction, [result]),
    });

    expect(
      screen.getByRole('heading', {name: 'January 2027'}),
    ).toBeOnTheScreen();
    expect(screen.getByText(/6\.0 syll/)).toBeOnTheScreen();
  });

  it('offers a retry after a failed load', async () => {
    const {conditions} = await openClientHistory('Progress', setup);
    conditions.add('readsFail');
    await openTab('Sessions');

    conditions.delete('readsFail');
    await pressButton('Try again');

    expect(
      screen.getByRole('heading', {name: 'December 2026'}),
    ).toBeOnTheScreen();
  });
});

describe('Progress tab', () => {
  it.each([
    ['3 months', '1 result.'],
    ['Year', '2 results.'],
    ['All', '3 results.'],
  ])('charts the range %s with %s', async (range, expectedText) => {
    await openClientHistory('Progress', setup);

    await chooseOption(range);

    expect(
      screen.getByRole('img', {name: new RegExp(expectedText)}),
    ).toBeOnTheScreen();
  });

  it('shows the change from baseline', async () => {
    await openClientHistory('Progress', setup);

    expect(screen.getByText('+50 points')).toBeOnTheScreen();
  });

  it('shows fewer cues at the same accuracy as progress', async () => {
    const earlierRecord = buildSessionRecord(
      maya,
      [{goalId: goal.id, correct: 7, incorrect: 3, cueLevel: 'maximal'}],
      {date: subMonths(NOW, 2).getTime()},
    );

    await openClientHistory('Progress', {
      ...setup,
      sessionRecords: [earlierRecord, buildMonthsAgo(1, 7)],
    });

    expect(
      screen.getByText('Fewer cues since Nov 11, 2026: maximal to minimal'),
    ).toBeOnTheScreen();
  });

  it('measures the change from the first point when there is no baseline', async () => {
    await openClientHistory('Progress', {
      ...setup,
      goals: [{...goal, baselinePct: null}],
    });

    await chooseOption('Year');

    expect(screen.getByText('+20 points')).toBeOnTheScreen();
    expect(screen.getByText('since Jul 11, 2026')).toBeOnTheScreen();
  });

  it('lists value, trials, date and cue level for screen readers', async () => {
    await openClientHistory('Progress', setup);

    await pressButton('View data, Initial /r/ accuracy');

    expect(screen.getByText('70% · 7 of 10')).toBeOnTheScreen();
    expect(screen.getByText('Dec 11, 2026 · Minimal cues')).toBeOnTheScreen();
  });

  it('offers the whole history when a goal has no trials in the range', async () => {
    await openClientHistory('Progress', {
      ...setup,
      sessionRecords: [buildMonthsAgo(6, 5)],
    });

    await pressButton('Show all, Initial /r/');

    expect(screen.getByRole('img', {name: /Latest: 50%/})).toBeOnTheScreen();
  });
});

describe('progress report', () => {
  async function openReport() {
    const device = await openClientHistory('Progress', setup);
    await pressButton('Report');
    return device;
  }

  it('follows a typed date', async () => {
    await openReport();

    await typeText('From', '07/01/2026');

    expect(screen.getByLabelText('Report text')).toHaveDisplayValue(
      /Pooled over 2 sessions: 60%/,
    );
  });

  it('shares the edited text', async () => {
    const {services} = await openReport();

    await typeText('Report text', 'Edited');
    await pressButton('Share');

    expect(services.share.shareText).toHaveBeenCalledWith(
      'Edited',
      'Progress report',
    );
  });

  it('closes without a question after the edited text was copied', async () => {
    await openReport();
    await typeText('Report text', 'Edited');
    await pressButton('Copy');

    await pressButton('Back');

    expect(screen.queryByLabelText('Report text')).toBeNull();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('keeps edits after a range change until Rewrite is pressed', async () => {
    await openReport();
    await typeText('Report text', 'Edited');

    await chooseOption('All');
    expect(screen.getByLabelText('Report text')).toHaveDisplayValue('Edited');
    await pressButton('Rewrite');

    expect(screen.getByLabelText('Report text')).toHaveDisplayValue(
      /Pooled over 3 sessions/,
    );
  });

  it('cannot be copied when the dates are out of order', async () => {
    await openReport();

    await typeText('To', '01/01/2020');

    expect(screen.getByRole('button', {name: 'Copy'})).toBeDisabled();
    expect(screen.getByText(/with the earlier one first/)).toBeOnTheScreen();
  });
});
