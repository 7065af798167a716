import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** Shows the resolver's message as it is; pass `error` to show a translation instead. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={event => {
        markTouched();
        onBlur?.(event);
      }}
      error={error ?? fieldState.error?.message}
      {...fieldProps}
    />
  );
}
