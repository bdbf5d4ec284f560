import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { CameraPanel } from '../screens/note-editor/CameraPanel';

const mockGetPermission = jest.fn();
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.requireActual('expo').createPermissionHook({
    getMethod: () => mockGetPermission(),
    requestMethod: () => mockGetPermission(),
  }),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));

const getCamera = () => screen.UNSAFE_queryByType('CameraView');
const onScan = jest.fn();

beforeEach(() => onScan.mockClear());

async function renderPanel(granted) {
  mockGetPermission.mockResolvedValue({ granted, canAskAgain: false });
  render(<CameraPanel onScan={onScan} />);
  await act(async () => undefined);
}

test("a scan uses Android's raw value instead of its display value", async () => {
  await renderPanel(true);
  fireEvent(getCamera(), 'barcodeScanned', { raw: ']C10104600823094017', data: 'display value' });
  expect(onScan).toHaveBeenCalledWith(']C10104600823094017', 'camera');
});

test('a code outside the visible preview is ignored', async () => {
  await renderPanel(true);
  for (const [data, y] of [
    ['above', -60],
    ['visible', 20],
    ['below', 400],
  ]) {
    fireEvent(getCamera(), 'barcodeScanned', { data, cornerPoints: [{ y }, { y: y + 40 }] });
  }
  expect(onScan.mock.calls).toEqual([['visible', 'camera']]);
});

test('the torch button turns the torch on', async () => {
  await renderPanel(true);
  fireEvent.press(screen.getByLabelText('Turn the torch on'));
  expect(getCamera().props.enableTorch).toBe(true);
});

test('a denied permission offers Settings', async () => {
  await renderPanel(false);
  fireEvent.press(screen.getByText('Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the camera starts when the user returns from Settings with the permission', async () => {
  await renderPanel(false);
  expect(getCamera()).toBeNull();
  mockGetPermission.mockResolvedValue({ granted: true });
  await act(async () => focusManager.setFocused(true));
  expect(getCamera()).not.toBeNull();
});
