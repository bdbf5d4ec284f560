import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { centeredColumn, spacing } from '@/styles/tokens';

import { Banner } from './Banner';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!isVisible || !text1) return null;
  return (
    <View style={styles.toast}>
      <Banner tone={type === 'error' ? 'danger' : 'success'} text={text1} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function Toasts(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { ...centeredColumn, paddingHorizontal: spacing.lg, pointerEvents: 'none' },
});
