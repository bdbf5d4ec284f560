import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import type { DateTimeFieldProps } from './date-time-field-props';
import { DateTimeField } from './DateTimeField';

interface FormDateTimeFieldProps<Values extends FieldValues, Output> extends Pick<
  DateTimeFieldProps,
  'label' | 'mode'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormDateTimeFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
