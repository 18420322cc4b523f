import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import type { DatePickerProps } from './types';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props: DatePickerProps = {
  initialDate: '2027-02-01',
  minimumDate: '2027-02-01',
  maximumDate: '2027-03-31',
  language: 'en',
  colorScheme: 'light',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};
// 10 February in Tokyo, but still 9 February in UTC.
const SELECTED_VALUE = new Date('2027-02-09T15:00:00Z');

describe('IosDatePicker', () => {
  beforeEach(() => void render(<IosDatePicker {...props} />));

  test('confirms the selected date in Tokyo time', () => {
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      SELECTED_VALUE,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-02-10');
  });

  test('reports cancellation', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('AndroidDatePicker', () => {
  beforeEach(() => void render(<AndroidDatePicker {...props} />));

  function getDialogOptions() {
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  }

  test('confirms the selected date in Tokyo time', () => {
    getDialogOptions()?.onValueChange?.(
      { nativeEvent: { timestamp: 0, utcOffset: 540 } },
      SELECTED_VALUE,
    );

    expect(props.onConfirm).toHaveBeenCalledWith('2027-02-10');
  });

  test('reports cancellation', () => {
    getDialogOptions()?.onDismiss?.();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when a callback changes', () => {
    screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
