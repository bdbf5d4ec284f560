import type { FieldProps } from './Field';

/** Values are wall-clock text in the team's zone, so the device's zone never affects them. */
export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `yyyy-mm-dd` or `HH:MM`. */
  value: string;
  onChange: (value: string) => void;
}
