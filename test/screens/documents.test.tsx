import {screen} from '@testing-library/react-native';
import {DEFAULT_SETTINGS, storedSettings} from '@modules/settings';
import {sessionTable} from '@modules/sessions';
import {buildClient, buildGoal} from '../support/factories';
import {openTestStore} from '../support/openTestStore';
import {
  chooseOption,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  toggleCheckbox,
  typeText,
} from '../support/renderApp';

const maya = buildClient({dob: '2021-09-02'});
const goals = [
  buildGoal(maya),
  buildGoal(maya, {
    domain: 'language',
    shortLabel: 'Wh- questions',
    text: 'Maya will answer who questions.',
    sortIndex: 1,
  }),
];

function renderCaseload() {
  return renderApp({
    clients: [maya],
    goals,
    seed: transaction =>
      storedSettings.write(transaction, {
        ...DEFAULT_SETTINGS,
        clinicianName: 'Dana Whitfield',
        clinicianCredentials: 'CCC-SLP',
      }),
  });
}

describe('SOAP note', () => {
  async function generateSessionNote() {
    const device = await renderCaseload();
    await openTab('Caseload');
    await pressButton('Start session, Maya Reyes');
    await pressButton('Correct, Initial /r/');
    await pressButton('Finish');
    await pressButton('Make SOAP note');
    await pressButton('Generate note');
    return device;
  }

  it('reaches the clipboard in four taps from Finish', async () => {
    const {services} = await generateSessionNote();

    await pressButton('Copy');

    expect(services.clipboard.copyText).toHaveBeenCalledWith(
      expect.stringMatching(
        /Initial \/r\/: 100% accuracy[^]*Dana Whitfield, CCC-SLP$/,
      ),
    );
  });

  it('saves an edit to the session', async () => {
    const device = await generateSessionNote();

    await typeText('Note', 'My own words.');

    const {database} = await openTestStore({device});
    expect(await sessionTable.select(database)).toMatchObject([
      {soapText: 'My own words.'},
    ]);
  });

  it('keeps an edit when regenerating is declined', async () => {
    await generateSessionNote();
    await typeText('Note', 'My own words.');
    await pressButton('Edit sections');

    await pressButton('Generate note');
    await pressButton('Keep my note');
    await pressButton('Back to note');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('My own words.');
  });

  it('regenerates an unedited note without asking', async () => {
    await generateSessionNote();
    await pressButton('Edit sections');

    await chooseOption('Discharge');
    await pressButton('Generate note');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      /Discharge from speech-language therapy/,
    );
  });

  it('keeps the subjective and the plan when a corrected session’s note is regenerated', async () => {
    await generateSessionNote();
    await pressButton('Edit sections');
    await typeText('Subjective', 'Slept poorly.');
    await chooseOption('Modify');
    await pressButton('Generate note');
    await pressButton('Back');
    await pressButton('Edit session');
    await typeText('Incorrect, Initial /r/', '1');
    await typeText('Length', '30');
    await pressButton('Save');

    await pressButton('Edit SOAP note');
    await pressButton('Edit sections');
    await pressButton('Generate note');
    await pressButton('Replace');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      /Slept poorly\.[^]*50% accuracy[^]*Modify the plan of treatment\.\s+Dana Whitfield, CCC-SLP$/,
    );
  });

  it('asks before dropping a standalone note that was not copied', async () => {
    await renderCaseload();
    await openTab('Tools');
    await pressButton(/^SOAP note/);
    await toggleCheckbox('Alert');
    await pressButton('Generate note');

    await pressButton('Back');

    expect(
      screen.getByRole('heading', {name: 'Discard your changes?'}),
    ).toBeOnTheScreen();
  });
});

describe('home program', () => {
  async function previewProgram() {
    const device = await renderCaseload();
    await openTab('Tools');
    await pressButton(/^Home program/);
    await pressButton('Client, Choose a client');
    await pressButton('Maya Reyes');
    await typeText('Times per week', '3');
    await typeText('Minutes', '10');
    await pressButton('Preview');
    return device;
  }

  it('acceptance check 10: names both goals, the frequency, the duration and the clinician, and shares them', async () => {
    const {services} = await previewProgram();

    await pressButton('Share');

    const [sharedText] = services.share.shareText.mock.lastCall;
    for (const expectedText of [
      goals[0].text,
      goals[1].text,
      '3 times a week',
      '10 minutes',
      'Dana Whitfield',
    ]) {
      expect(sharedText).toContain(expectedText);
    }
  });

  it('reopens from the client with its edits', async () => {
    const device = await previewProgram();
    await typeText('Program text', 'Practice in the car.');
    await relaunchApp(device);

    await openTab('Caseload');
    await pressButton(/^Maya Reyes/);
    await pressButton('More options');
    await pressButton('Home programs');
    await pressButton(/Jan 11, 2027/);

    expect(await screen.findByLabelText('Program text')).toHaveDisplayValue(
      'Practice in the car.',
    );
  });
});
