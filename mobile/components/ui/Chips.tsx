import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/styles/colors';
import { cardShadow, radii, sizes, spacing } from '@/styles/tokens';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipsProps<Value> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  /** An array makes the chips checkboxes. */
  selected: Value | Value[];
  onPress: (option: Value) => void;
  isDisabled?: boolean;
  isLarge?: boolean;
}

export function Chips<Value extends string | number>({
  label,
  options,
  getOptionLabel,
  selected,
  onPress,
  isDisabled,
  isLarge,
}: ChipsProps<Value>): ReactElement {
  const colors = useColors();
  const isMultiple = Array.isArray(selected);
  return (
    <Row wrap role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => {
        const isSelected = isMultiple ? selected.includes(option) : selected === option;
        return (
          <Touchable
            key={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onPress(option)}
            style={[
              styles.chip,
              isLarge && styles.large,
              { backgroundColor: isSelected ? colors.primary : colors.card },
            ]}
          >
            <Text size="detail" weight="semibold" color={isSelected ? 'onSolid' : 'secondaryText'}>
              {getOptionLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    minWidth: sizes.largeTarget,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    ...cardShadow,
  },
  large: { minHeight: sizes.largeTarget, flexGrow: 1 },
});
