import { fireEvent, render, screen } from '@testing-library/react-native';

import { BarcodeField } from '../screens/note-editor/BarcodeField';

const getInput = () => screen.getByLabelText('Scan or type a code');
const onSubmit = jest.fn();

/** Reports each successive text of the native input, and then Enter. */
function submitTexts(...texts) {
  for (const text of texts) fireEvent.changeText(getInput(), text);
  fireEvent(getInput(), 'submitEditing');
}

beforeEach(() => {
  onSubmit.mockClear();
  render(<BarcodeField isActive onSubmit={onSubmit} />);
});

test('two scans stay separate if the input was not cleared in between', () => {
  submitTexts('4', '41', '417');
  submitTexts('4175', '41755');
  expect(onSubmit.mock.calls).toEqual([['417'], ['55']]);
});

test('a scan that extends the previous code is complete if the input was cleared', () => {
  submitTexts('4', '41', '417');
  submitTexts('4', '41', '417', '4170');
  expect(onSubmit.mock.calls).toEqual([['417'], ['4170']]);
});

test('a Tab character ends a scan', () => {
  fireEvent.changeText(getInput(), '417\t');
  expect(onSubmit).toHaveBeenCalledWith('417\t');
});

test('the on-screen keyboard opens only after a tap', () => {
  expect(getInput()).toHaveProp('showSoftInputOnFocus', false);
  fireEvent.press(getInput());
  expect(getInput()).toHaveProp('showSoftInputOnFocus', true);
});
