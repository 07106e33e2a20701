import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { TextField } from './Field';

/** A `TextField` that is bound to the field `name` of a form. */
export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
  Output,
>({
  control,
  name,
  ...props
}: Pick<UseControllerProps<Values, Name, Output>, 'control' | 'name'> &
  TextInputProps & { label: string }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
