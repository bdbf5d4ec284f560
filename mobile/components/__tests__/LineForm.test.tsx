import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { setSignedInMember } from '../../../test/support/mobile-fixtures';
import { LineForm } from '../screens/lines/LineForm';
import { Sheet } from '../ui';

const LINE = { id: 'line', productId: 'A', qty: 3, price: 1000, amount: 3000 };
const editLine = jest.fn();
const onClose = jest.fn();

const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(async () => {
  jest.clearAllMocks();
  setSignedInMember();
  render(
    <Sheet title="Edit line" onClose={onClose}>
      <LineForm line={LINE} focusedField="qty" actions={{ editLine }} onDone={onClose} />
    </Sheet>,
  );
  await act(async () => undefined);
});

test('typed numbers are saved as a quantity and minor units', async () => {
  await typeText('Quantity', '1,5');
  await typeText('Price, RUB', '1 250,50');
  await pressButton('Save');
  expect(editLine).toHaveBeenCalledWith(LINE, { qty: 1.5, price: 125_050 });
});

test.each([
  ['Quantity', '0', 'Enter a number above 0.'],
  ['Quantity', '100001', 'The limit is 100000.'],
  ['Quantity', '12abc', 'Enter a number, such as 12 or 1.5.'],
  ['Price, RUB', '1.005', 'Use at most 2 decimal places.'],
  ['Price, RUB', '4600823094017', /looks like a barcode/],
])('%s "%s" shows a message and is not saved', async (label, text, message) => {
  await typeText(label, text);
  await pressButton('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(editLine).not.toHaveBeenCalled();
});

test('closing with unsaved input asks first', async () => {
  await typeText('Quantity', '48');
  await pressButton('Close');
  expect(onClose).not.toHaveBeenCalled();
  await pressButton('Don’t save');
  expect(onClose).toHaveBeenCalled();
});
