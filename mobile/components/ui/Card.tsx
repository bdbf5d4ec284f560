import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '@/styles/colors';
import { cardShadow, radii, spacing } from '@/styles/tokens';

import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'style' | 'testID' | 'aria-label'> {
  onPress?: () => void;
  children: ReactNode;
}

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const cardStyle = [styles.card, { backgroundColor: useColors().card }, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.sm, ...cardShadow },
});
