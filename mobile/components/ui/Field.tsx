import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { useColors } from '@/styles/colors';
import { fontFamilies, fontSizes, radii, sizes, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and the error or hint below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text size="detail" weight="semibold" color="secondaryText">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text size="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text size="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function useInputStyles(hasError = false): { box: ViewStyle & TextStyle; text: TextStyle } {
  const colors = useColors();
  return {
    box: {
      ...styles.box,
      backgroundColor: colors.card,
      borderColor: hasError ? colors.danger : colors.fieldBorder,
    },
    text: { ...styles.text, color: colors.text },
  };
}

interface PickerButtonProps {
  label: string;
  valueText: string;
  icon: IconName;
  hasError?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks like a text input, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  icon,
  hasError,
  isDisabled,
  onPress,
}: PickerButtonProps): ReactElement {
  const { box } = useInputStyles(hasError);
  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[box, styles.picker]}
    >
      <Text size="large" numberOfLines={1} style={styles.pickerValue}>
        {valueText}
      </Text>
      <Icon name={icon} size={fontSizes.large} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    borderWidth: 1,
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
  },
  text: { fontFamily: fontFamilies.regular, fontSize: fontSizes.large },
  picker: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pickerValue: { flex: 1 },
});
