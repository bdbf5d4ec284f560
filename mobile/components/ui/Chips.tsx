import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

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

/** A list's filter, on one line that scrolls sideways if it does not fit. */
export function FilterChips<Value extends string>(
  props: Omit<ChipsProps<Value>, 'label'>,
): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filterScroll}
      contentContainerStyle={styles.filterContent}
    >
      <Chips label={t('common.status')} {...props} />
    </ScrollView>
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
  filterScroll: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  filterContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  large: { minHeight: sizes.largeTarget, flexGrow: 1 },
});
