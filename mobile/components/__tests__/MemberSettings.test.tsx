import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { MemberSettings } from '../screens/member/MemberSettings';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

test("a tap on a member's phone number calls it", () => {
  render(
    <MemberSettings
      member={{ phone: '+79123456789', email: null, role: 'employee', scheduleHistory: [] }}
    />,
  );
  fireEvent.press(screen.getByText('+7 912 345 67 89'));
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+79123456789');
});
