import { useImperativeHandle, useRef } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  ref,
  onChangeText,
  onBlur,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref: registerInput, value, onChange: changeValue, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  // The form needs the input to focus the first invalid field, and the caller may need it too.
  useImperativeHandle(registerInput, () => inputRef.current);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  return (
    <TextField
      {...props}
      ref={inputRef}
      value={value ?? ''}
      error={fieldState.error?.message ?? error}
      onChangeText={(text) => {
        changeValue(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
