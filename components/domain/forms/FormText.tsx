import type { FieldPath, FieldValues, UseControllerProps } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useField } from '@/hooks/useField';

export type FormFieldProps<Values extends FieldValues, Output> = Pick<
  UseControllerProps<Values, FieldPath<Values>, Output>,
  'control' | 'name'
>;

interface Props extends TextFieldProps {
  /** Shown as a counter. Longer text is kept, and refused when the form is sent. */
  limit?: number;
}

export function FormText<Values extends FieldValues, Output>(
  props: Props & FormFieldProps<Values, Output>,
) {
  const { control, name, limit, ...rest } = props;
  const { ref, value, onChange, onBlur, error } = useField({ control, name });
  const text = String(value ?? '');
  return (
    <TextField
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      counter={limit ? `${text.length}/${limit}` : undefined}
      {...rest}
    />
  );
}
