import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors, type Tone } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone | 'onHeader';
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const colors = useColors();
  const backgroundColor = tone === 'onHeader' ? colors.headerPill : colors[`${tone}Tint`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text size="detail" weight="semibold" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    maxWidth: '100%',
  },
});
