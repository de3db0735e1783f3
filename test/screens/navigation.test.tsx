import {screen} from '@testing-library/react-native';
import {openTab, renderApp} from '../support/renderApp';

it.each(['Caseload', 'Timers', 'Tools', 'Library'])(
  'opens the %s tab',
  async name => {
    await renderApp();

    await openTab(name);

    expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
  },
);
