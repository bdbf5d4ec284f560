import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/styles/colors';
import { centeredColumn, sizes, spacing } from '@/styles/tokens';

import { FadeIn } from './Motion';

export const SCROLL_VIEW_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // In a browser, only a focusable region can be scrolled with the keyboard.
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} as const;

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const colors = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return (
    // Android 15 does not resize the window for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Boolean(footer)}
      style={[styles.screen, { backgroundColor: colors.page }]}
    >
      {header}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View
          style={[
            styles.footer,
            { backgroundColor: colors.card, borderColor: colors.hairline, paddingBottom },
          ]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling content. It keeps the focused field and the next control above the keyboard. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <KeyboardAwareScrollView bottomOffset={sizes.button + spacing.xxxl} {...SCROLL_VIEW_PROPS}>
      <FadeIn style={[styles.scrollContent, { paddingBottom }]}>{children}</FadeIn>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { ...centeredColumn, flex: 1 },
  footer: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: spacing.sm },
  footerContent: { ...centeredColumn, paddingHorizontal: spacing.lg, gap: spacing.sm },
  scrollContent: { padding: spacing.lg, gap: spacing.md },
});
