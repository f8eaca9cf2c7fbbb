import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';

import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the native control receives. */
const openPicker = Platform.select({
  ios: () => screen.getByLabelText('Reminder time').props,
  android: () => {
    fireEvent.press(
      screen.getByRole('button', { name: 'Reminder time', value: { text: '07:30' } }),
    );
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  },
});

it('opens a time picker at the saved time', () => {
  render(<NativeTimePicker time="07:30" onChangeTime={jest.fn()} />);

  const { mode, value } = openPicker();

  expect([mode, format(value, 'HH:mm')]).toEqual(['time', '07:30']);
});

it('reports the picked time on the 24-hour clock', () => {
  const onChangeTime = jest.fn();
  render(<NativeTimePicker time="07:30" onChangeTime={onChangeTime} />);

  openPicker().onValueChange({}, new Date(2026, 0, 15, 18, 5));

  expect(onChangeTime.mock.calls).toEqual([['18:05']]);
});
