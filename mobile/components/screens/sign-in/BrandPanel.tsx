import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import markImage from '@/assets/mark.png';
import { Column, FadeIn, Text } from '@/components/ui';
import { useColors } from '@/styles/colors';
import { centeredColumn, radii, sizes, spacing } from '@/styles/tokens';

export function BrandPanel({
  title,
  text,
  children,
}: {
  title: string;
  text?: string;
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Column fill style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
      <KeyboardAwareScrollView
        bottomOffset={sizes.button + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <Column gap="xs" style={styles.brand}>
          <View style={[styles.logoTile, { backgroundColor: colors.headerPill }]}>
            <Image source={markImage} alt="" style={styles.logo} />
          </View>
          <Text size="brand" weight="bold" color="onHeader">
            Tallybay
          </Text>
          <Text color="onHeader" align="center">
            {t('signIn.tagline')}
          </Text>
        </Column>
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.page, paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <FadeIn style={styles.form}>
            <Text size="heading" weight="bold" role="heading">
              {title}
            </Text>
            {text ? <Text color="secondaryText">{text}</Text> : null}
            {children}
          </FadeIn>
        </View>
      </KeyboardAwareScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  brand: { alignItems: 'center', padding: spacing.xxl },
  logoTile: {
    width: 72,
    height: 72,
    borderRadius: radii.sheet,
    alignItems: 'center',
    justifyContent: 'center',
  },
  logo: { width: 104, height: 104 },
  panel: {
    flexGrow: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    padding: spacing.xl,
  },
  form: { ...centeredColumn, gap: spacing.md },
});
