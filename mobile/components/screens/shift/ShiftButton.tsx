import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, Text, Touchable } from '@/components/ui';
import { useColors } from '@/styles/colors';
import { motion, radii, sizes, spacing } from '@/styles/tokens';

const DIAMETER = 160;

export function ShiftButton({
  isOnShift,
  onPress,
}: {
  isOnShift: boolean;
  onPress: () => void;
}): ReactElement {
  const color = useColors()[isOnShift ? 'danger' : 'primary'];
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(color, { duration: motion.fadeMs }),
  }));
  const label = t(isOnShift ? 'shift.end' : 'shift.start');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <Animated.View style={[styles.circle, colorStyle]}>
        <Icon name={isOnShift ? 'stop' : 'play'} color="onSolid" size={sizes.target} />
        <Text size="large" weight="bold" color="onSolid" align="center" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', marginVertical: spacing.md, borderRadius: radii.pill },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
});
