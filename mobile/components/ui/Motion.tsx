import { t } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '@/styles/colors';
import { motion, radii, spacing } from '@/styles/tokens';

// Reanimated skips these animations when the system asks for reduced motion.

export function FadeIn({
  slideDistance = spacing.sm,
  style,
  ...props
}: ViewProps & { slideDistance?: number }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: motion.fadeMs })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * slideDistance }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}

export function Skeleton({
  rowCount = 3,
  rowHeight = 72,
}: {
  rowCount?: number;
  rowHeight?: number;
}): ReactElement {
  const backgroundColor = useColors().hairline;
  const opacity = useSharedValue(0.7);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.3, { duration: motion.pulseMs }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.skeletonRow, { height: rowHeight, backgroundColor }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  skeletonRow: { borderRadius: radii.card },
});
