import { t } from 'i18next';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/styles/colors';
import { centeredColumn, radii, spacing } from '@/styles/tokens';

import { Banner } from './Banner';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { FadeIn } from './Motion';
import { Text } from './Text';
import { Toasts } from './Toasts';

const SLIDE_DISTANCE = 120;

const SetDirtyContext = createContext<((isDirty: boolean) => void) | null>(null);

interface SheetProps {
  title: string;
  /** Fills the screen's height, as a list needs. */
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. On iOS a second sheet must be its descendant, not its sibling. */
export function Sheet({ title, isTall, onClose, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isDirty, setIsDirty] = useState(false);
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  // On Android, autoFocus opens no keyboard unless the modal's window is already shown.
  const [isShown, setIsShown] = useState(Platform.OS !== 'android');
  const requestClose = (): void => (isDirty ? setIsCloseRequested(true) : onClose());

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => setIsShown(true)}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          { backgroundColor: colors.scrim, paddingTop: insets.top + spacing.xxl },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
        <FadeIn
          slideDistance={SLIDE_DISTANCE}
          style={[styles.sheet, isTall && styles.tall, { backgroundColor: colors.page }]}
        >
          <View style={[styles.handle, { backgroundColor: colors.fieldBorder }]} />
          <Row style={styles.header}>
            <Text size="large" weight="bold" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={requestClose}
            />
          </Row>
          {isDirty && isCloseRequested && (
            <Column style={styles.question}>
              <Banner
                tone="warning"
                text={t('common.unsavedChanges')}
                action={{ label: t('common.discardChanges'), onPress: onClose }}
              />
            </Column>
          )}
          <SetDirtyContext value={setIsDirty}>{isShown && children}</SetDirtyContext>
        </FadeIn>
      </KeyboardAvoidingView>
      {/* The root toast is behind a native modal. */}
      <Toasts />
    </Modal>
  );
}

interface SheetBodyProps {
  /** Makes the sheet ask before it closes. */
  isDirty?: boolean;
  /** Stays above the keyboard while the children scroll. */
  actions: ReactNode;
  children: ReactNode;
}

export function SheetBody({ isDirty = false, actions, children }: SheetBodyProps): ReactElement {
  const setIsDirty = use(SetDirtyContext);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  useEffect(() => {
    setIsDirty?.(isDirty);
    return () => setIsDirty?.(false);
  }, [isDirty, setIsDirty]);

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      <Row align="stretch" style={[styles.actions, { paddingBottom }]}>
        {actions}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...centeredColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  tall: { flex: 1 },
  handle: {
    width: 36,
    height: 5,
    borderRadius: radii.pill,
    alignSelf: 'center',
    marginTop: spacing.sm,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  title: { flex: 1 },
  question: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, gap: spacing.md },
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
