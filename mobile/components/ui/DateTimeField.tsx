import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { sizes } from '@/styles/tokens';
import { formatDay } from '@/utils/format';

import type { DateTimeFieldProps } from './date-time-field-props';
import { Field, PickerButton } from './Field';

export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const isDate = mode === 'date';
  // The picker runs in UTC, where wall-clock text and Date convert without an offset.
  const pickerProps = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(isDate ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16)),
  };
  return (
    <Field {...fieldProps}>
      {Platform.OS === 'android' ? (
        <PickerButton
          label={fieldProps.label}
          valueText={isDate ? formatDay(value) : value}
          icon="chevron-down"
          hasError={Boolean(fieldProps.error)}
          onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
        />
      ) : (
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accessibilityLabel={fieldProps.label}
          style={styles.compactPicker}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  compactPicker: { alignSelf: 'flex-start', height: sizes.field },
});
