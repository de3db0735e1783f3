import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {DEFAULT_SETTINGS, storedSettings} from '@modules/settings';
import {buildClient} from '../support/factories';
import {openTab, renderApp, setAppState} from '../support/renderApp';

it('hides the app on iOS without display: none, which deletes native views', async () => {
  await renderApp({
    clients: [buildClient()],
    seed: transaction =>
      storedSettings.write(transaction, {
        ...DEFAULT_SETTINGS,
        lockEnabled: true,
      }),
  });
  await openTab('Caseload');
  const addButton = screen.getByRole('button', {name: 'Add client'});

  await setAppState('background');

  const ancestorStyles = [];
  for (let node = addButton.parent; node; node = node.parent) {
    if (typeof node.type === 'string') {
      ancestorStyles.push(StyleSheet.flatten(node.props.style));
    }
  }
  expect(screen.queryByRole('button', {name: 'Add client'})).toBeNull();
  expect(ancestorStyles).toContainEqual(
    expect.objectContaining({opacity: 0, pointerEvents: 'none'}),
  );
  expect(ancestorStyles).not.toContainEqual(
    expect.objectContaining({display: 'none'}),
  );
});
