import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from './error-message';
import { logBackgroundError } from './errors';

const ERROR_TOAST_DURATION_MS = 7000;

const HAPTIC_PATTERNS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  tick: () => Haptics.selectionAsync(),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticPattern = keyof typeof HAPTIC_PATTERNS;

export function playHaptic(pattern: HapticPattern): void {
  HAPTIC_PATTERNS[pattern]().catch(logBackgroundError);
}

export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

export function showSuccessToast(text: string): void {
  Toast.show({ type: 'success', text1: text });
  announceText(text);
}

export function showFailureToast(text: string): void {
  Toast.show({ type: 'error', text1: text, visibilityTime: ERROR_TOAST_DURATION_MS });
  announceText(text);
}

export function showErrorToast(error: unknown): void {
  showFailureToast(getErrorMessage(error));
}
