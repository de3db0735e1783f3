import {screen} from '@testing-library/react-native';
import {buildClient} from '../support/factories';
import {
  chooseOption,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';

async function openBlendTemplate(origin: 'client' | 'tools' = 'client') {
  const device = await renderApp({clients: [buildClient()]});
  await openTab(origin === 'client' ? 'Caseload' : 'Tools');
  if (origin === 'client') {
    await pressButton(/^Maya Reyes/);
  }
  await pressButton(/^Goal Bank/);
  await pressButton(/^Articulation, /);
  await pressButton(/^Consonant blends/);
  return device;
}

it('updates the preview as the placeholders change', async () => {
  await openBlendTemplate();

  await chooseOption('/l/');
  await typeText('Level', 'short stories');
  await typeText('Accuracy', '90');
  await chooseOption('Independent');

  expect(
    screen.getByText(
      'Maya will produce every consonant of /l/ blends in short stories with 90% accuracy, independently, across 3 consecutive sessions.',
    ),
  ).toBeOnTheScreen();
});

it('opens the goal form with the label, target and cue level set', async () => {
  await openBlendTemplate();
  await typeText('Accuracy', '90');
  await chooseOption('Moderate cues');

  await pressButton('Use');

  expect(screen.getByLabelText('Short label')).toHaveDisplayValue(
    '/s/ blends in words',
  );
  expect(screen.getByLabelText('Target')).toHaveDisplayValue('90');
  expect(screen.getByRole('radio', {name: 'Moderate cues'})).toBeChecked();
});

it('rejects an empty placeholder', async () => {
  await openBlendTemplate();
  await typeText('Blend', ' ');

  await pressButton('Use');

  expect(
    screen.getByText('Choose a suggestion or type your own.'),
  ).toBeOnTheScreen();
});

it('returns to the client’s goals after saving an edited goal', async () => {
  await openBlendTemplate();
  await pressButton('Use');
  await typeText('Baseline', '30');

  await pressButton('Save');
  expect(
    screen.getByRole('button', {name: /^\/s\/ blends.*Baseline 30%/}),
  ).toBeOnTheScreen();
  await pressButton('Back');

  expect(screen.getByRole('heading', {name: 'Caseload'})).toBeOnTheScreen();
});

it('returns to the Goal Bank after Save and add another', async () => {
  await openBlendTemplate();
  await pressButton('Use');

  await pressButton('Save and add another');

  expect(screen.getByRole('heading', {name: 'Goal Bank'})).toBeOnTheScreen();
});

it('asks for the client when opened from Tools, then shows their goals', async () => {
  await openBlendTemplate('tools');

  await pressButton('Use');
  await pressButton('Maya Reyes');
  await pressButton('Save');
  expect(
    screen.getByText(/^Maya will produce every consonant/),
  ).toBeOnTheScreen();
  await pressButton('Back');

  expect(screen.getByRole('heading', {name: 'Tools'})).toBeOnTheScreen();
});

it('copies the goal text without a client', async () => {
  const device = await openBlendTemplate('tools');

  await pressButton('Copy goal');

  expect(device.services.clipboard.copyText).toHaveBeenCalledWith(
    expect.stringMatching(/^The client will produce/),
  );
});
