import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimeField } from '../ui/DateTimeField';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test.each([
  ['date', '2026-07-01'],
  ['time', '00:30'],
])("the native %s picker's value is independent of the device's zone", (mode, value) => {
  const onChange = jest.fn();
  render(<DateTimeField label="Start" mode={mode} value={value} onChange={onChange} />);
  const picker = screen.getByLabelText('Start');
  expect(picker).toHaveProp('timeZoneName', 'UTC');
  fireEvent(picker, 'valueChange', {}, picker.props.value);
  expect(onChange).toHaveBeenCalledWith(value);
});
