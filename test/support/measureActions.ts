import {fireEvent, screen} from '@testing-library/react-native';
import type {TestDevice} from './createTestDevice';
import {advanceTime, openTab, pressButton, typeText} from './renderApp';

export async function openTool(name: string) {
  await openTab('Tools');
  await pressButton(name);
}

export async function openClientTab(firstName: string, tabName: string) {
  await openTab('Caseload');
  await pressButton(new RegExp(`^${firstName}`));
  await openTab(tabName);
}

export async function tapDisfluency(typeName: string, tapCount = 1) {
  const button = await screen.findByRole('button', {
    name: new RegExp(`^${typeName}, `),
  });
  for (let index = 0; index < tapCount; index += 1) {
    fireEvent.press(button);
  }
  await advanceTime();
}

export async function recordFor(durationMs: number) {
  await pressButton('Record');
  await advanceTime(durationMs);
}

export async function enterUtterance(text: string) {
  await typeText('Utterance', text);
  fireEvent(screen.getByLabelText('Utterance'), 'submitEditing');
  await advanceTime();
}

export function listAudioFiles({services: {files}}: TestDevice) {
  return files.listDirectory(files.audioDirectory);
}
