import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {FeedbackProvider} from '@components/feedback/FeedbackProvider';
import {DateTimePicker} from '@nativeModules/dateTimePicker/DateTimePicker';
import type {DateTimePickerProps} from '@services/types';
import {AppThemeProvider} from '@styles/AppThemeProvider';
import {setPlatform} from './support/setPlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const open = DateTimePickerAndroid.open as jest.Mock;
const pickedDate = new Date(1941, 5, 15, 12);

function createProps(): DateTimePickerProps {
  return {
    mode: 'date',
    title: 'Date of birth',
    value: new Date(2018, 2, 1, 12),
    minimumDate: new Date(1900, 0, 1, 12),
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
}

describe('on Android', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    setPlatform('android');
  });

  it('passes minimumDate, without which the calendar stops at 1970', () => {
    const props = createProps();

    render(<DateTimePicker {...props} />);

    expect(open.mock.lastCall[0].minimumDate).toEqual(props.minimumDate);
  });

  it('opens once and confirms through the latest callback', () => {
    const latestProps = createProps();
    render(<DateTimePicker {...createProps()} />);
    screen.rerender(<DateTimePicker {...latestProps} />);

    open.mock.lastCall[0].onValueChange({}, pickedDate);

    expect(open).toHaveBeenCalledTimes(1);
    expect(latestProps.onConfirm).toHaveBeenCalledWith(pickedDate);
  });

  it.each(['onDismiss', 'onError'])('dismisses after %s', callbackName => {
    const props = createProps();
    render(<DateTimePicker {...props} />);

    open.mock.lastCall[0][callbackName]();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when unmounted', () => {
    render(<DateTimePicker {...createProps()} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

it('confirms the iOS wheel only on Done', async () => {
  const props = createProps();
  render(
    <AppThemeProvider>
      <FeedbackProvider>
        <DateTimePicker {...props} />
      </FeedbackProvider>
    </AppThemeProvider>,
  );
  const doneButton = await screen.findByRole('button', {name: 'Done'});

  fireEvent(
    screen.UNSAFE_getByType(NativeDateTimePicker),
    'valueChange',
    {},
    pickedDate,
  );
  expect(props.onConfirm).not.toHaveBeenCalled();

  fireEvent.press(doneButton);
  expect(props.onConfirm).toHaveBeenCalledWith(pickedDate);
});
