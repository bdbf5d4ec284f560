import type { ReactElement } from 'react';
import { View, useColorScheme } from 'react-native';

import { useColors } from '@/styles/colors';
import { fontFamilies, fontSizes } from '@/styles/tokens';

import type { DateTimeFieldProps } from './date-time-field-props';
import { Field, useInputStyles } from './Field';

export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { box } = useInputStyles(Boolean(fieldProps.error));
  const themeStyle = { color: useColors().text, colorScheme: useColorScheme() };
  return (
    <Field {...fieldProps}>
      <View style={box}>
        <input
          type={mode}
          aria-label={fieldProps.label}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          style={{ ...inputStyle, ...themeStyle }}
        />
      </View>
    </Field>
  );
}

const inputStyle = {
  flex: 1,
  width: '100%',
  padding: 0,
  border: 0,
  background: 'none',
  fontFamily: fontFamilies.regular,
  fontSize: fontSizes.body,
};
