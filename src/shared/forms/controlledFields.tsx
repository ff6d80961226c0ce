import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { DateField, type DateFieldProps } from './PickerField';
import { TextField, type TextFieldProps } from './TextField';

interface ControlProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Input, Output> & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Input, Output> &
  Omit<DateFieldProps, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
