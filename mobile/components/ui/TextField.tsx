import type { ReactElement, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/styles/colors';

import { Field, useInputStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const { box, text } = useInputStyles(Boolean(error));
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholder={isLabelHidden ? label : undefined}
        placeholderTextColor={colors.muted}
        style={[box, text, style]}
        {...inputProps}
      />
    </Field>
  );
}

export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      clearButtonMode="while-editing"
      {...props}
    />
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const changeText = (text: string): void => {
    onChangeText?.(text);
    onChange(text);
  };
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={changeText}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
