import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors, type ColorName, type Tone } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: 'solid' | 'tinted' | 'plain';
  tone?: Tone;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  isLarge?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'primary',
  icon,
  isLoading,
  isDisabled,
  isLarge,
  fill,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const contentColor = variant === 'solid' ? 'onSolid' : tone;
  const backgroundColor = { solid: colors[tone], tinted: colors[`${tone}Tint`], plain: undefined }[
    variant
  ];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, isLarge && styles.large, fill && styles.fill]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[contentColor]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={contentColor} />
      )}
      <Text weight="semibold" color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  background?: ColorName;
  isLarge?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  color = 'primary',
  background,
  isLarge,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const size = isLarge ? sizes.largeTarget : sizes.target;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.iconButton,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} color={color} size={size / 2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  large: { minHeight: sizes.largeTarget },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
  iconButton: { borderRadius: radii.control, alignItems: 'center', justifyContent: 'center' },
});
