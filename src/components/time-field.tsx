import { PickerField, type PickerFieldProps } from './picker-field';

interface TimeFieldProps extends PickerFieldProps {
  /** `HH:MM`. */
  value: string;
}

export function TimeField({ value, ...props }: TimeFieldProps) {
  return <PickerField {...props} options={{ mode: 'time', value }} text={value} />;
}
