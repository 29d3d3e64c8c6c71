import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { ImageField, type ImageFieldProps } from './image-field';

interface FormImageFieldProps<Values extends FieldValues, Output> extends Omit<ImageFieldProps, 'value' | 'onChange'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
}

export function FormImageField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...props
}: FormImageFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return <ImageField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}
