import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from './TimePicker';

function renderTimePicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <TimePicker
      label="Reminder time"
      time="07:05"
      formattedTime="7:05 AM"
      locale="en"
      isDark={false}
      accentColor="#007474"
      onChange={onChange}
    />,
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

it('reports the time chosen in the iOS control as HH:MM', () => {
  const onChange = renderTimePicker('ios');

  fireEvent(screen.getByLabelText('Reminder time'), 'valueChange', {}, new Date(2020, 0, 15, 21, 3));

  expect(onChange).toHaveBeenCalledWith('21:03');
});

it('opens the Android dialog at the current time', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  renderTimePicker('android');

  fireEvent.press(screen.getByRole('button', { name: 'Reminder time' }));

  const { value } = openDialog.mock.calls[0][0];
  expect([value.getHours(), value.getMinutes()]).toEqual([7, 5]);
});
