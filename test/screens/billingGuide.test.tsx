import {fireEvent, screen} from '@testing-library/react-native';
import type {GoalDomain} from '@modules/goals';
import type {Session} from '@modules/sessions';
import {buildClient, buildGoal, buildSessionRecord} from '../support/factories';
import {
  openTab,
  pressButton,
  renderApp,
  toggleCheckbox,
  typeText,
} from '../support/renderApp';

async function openSummary() {
  await pressButton(/^\w{3} \d+, 202\d · /);
  await pressButton(/^Billing guide/);
}

async function reopenSummary() {
  await pressButton('Back');
  await openSummary();
}

/** Expands the guide of a 45-minute session with a trial in each domain. */
async function openGuide(domains: GoalDomain[], fields: Partial<Session> = {}) {
  const client = buildClient();
  const goals = domains.map(domain => buildGoal(client, {domain}));
  const record = buildSessionRecord(
    client,
    goals.map(goal => ({goalId: goal.id, correct: 1})),
    {durationSec: 45 * 60, ...fields},
  );
  const device = await renderApp({
    clients: [client],
    goals,
    sessionRecords: [record],
  });
  await openTab('Caseload');
  await pressButton(/^Maya Reyes/);
  await openTab('Sessions');
  await openSummary();
  return device;
}

function getGuideButton(summary: string) {
  return screen.getByRole('button', {name: `Billing guide, ${summary}`});
}

describe('billing guide', () => {
  it('prefills the only treated area', async () => {
    await openGuide(['articulation']);

    expect(screen.getByLabelText('Speech sounds, minutes')).toHaveDisplayValue(
      '45',
    );
    expect(getGuideButton('92656 + 92657')).toBeOnTheScreen();
  });

  it('uses the local date of a session late on December 31', async () => {
    await openGuide(['articulation'], {
      date: new Date(2026, 11, 31, 23, 30).getTime(),
    });

    expect(getGuideButton('92507')).toBeOnTheScreen();
  });

  it('lets the clinician choose the area of another domain', async () => {
    await openGuide(['pragmatics']);
    expect(getGuideButton('Add minutes per area')).toBeOnTheScreen();

    await toggleCheckbox('Language');
    await reopenSummary();

    expect(getGuideButton('92658 + 92659')).toBeOnTheScreen();
  });

  it('refuses a total above the session length', async () => {
    await openGuide(['articulation', 'language']);

    await typeText('Speech sounds, minutes', '30');
    await typeText('Language, minutes', '20');

    expect(screen.getByText(/add up to 50 minutes/)).toBeOnTheScreen();
    expect(getGuideButton('Check the minutes')).toBeOnTheScreen();
  });

  it('does not keep the first digit of an invalid number', async () => {
    await openGuide(['voice'], {minutesByDisorderArea: {voice: 20}});

    fireEvent(screen.getByLabelText('Voice, minutes'), 'focus');
    await typeText('Voice, minutes', '6');
    await typeText('Voice, minutes', '60');
    await reopenSummary();

    expect(screen.getByLabelText('Voice, minutes')).toHaveDisplayValue('20');
  });

  it('flags minutes that exceed a shortened session', async () => {
    await openGuide(['voice'], {minutesByDisorderArea: {voice: 50}});

    expect(screen.getByText(/whole minutes up to 45/)).toBeOnTheScreen();
  });

  it('drops typed minutes that a correction cleared', async () => {
    await openGuide(['voice']);
    await typeText('Voice, minutes', '40');

    await pressButton('Edit session');
    await typeText('Length', '30');
    await pressButton('Save');

    expect(screen.getByLabelText('Voice, minutes')).toHaveDisplayValue('30');
  });

  it('updates a SOAP note that was written before the minutes', async () => {
    await openGuide(['voice'], {
      soapText: 'Objective:\nTreatment time: 45 minutes for voice.',
    });
    await typeText('Voice, minutes', '25');

    await pressButton('Update note');

    expect(
      screen.getByText('Objective:\nTreatment time: 25 minutes for voice.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Update note'})).toBeNull();
  });

  it('takes missing minutes on the SOAP note itself', async () => {
    await openGuide(['language', 'swallowing']);
    await pressButton('Make SOAP note');
    await pressButton('Generate note');

    await pressButton(/^Billing guide/);
    await typeText('Language, minutes', '30');
    await typeText('Swallowing, minutes', '15');
    await pressButton('Update note');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      /Treatment time: 30 minutes for language and 15 minutes for swallowing\./,
    );
  });

  it('reports a failed save and saves on retry', async () => {
    const {conditions} = await openGuide(['voice']);
    conditions.add('writesFail');
    await typeText('Voice, minutes', '25');
    conditions.delete('writesFail');

    await pressButton('Try again');
    await reopenSummary();

    expect(screen.getByLabelText('Voice, minutes')).toHaveDisplayValue('25');
  });
});
