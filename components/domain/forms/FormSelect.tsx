import type { FieldValues } from 'react-hook-form';

import { Select, type SelectProps } from '@/components/ui/Select';
import { useField } from '@/hooks/useField';

import type { FormFieldProps } from './FormText';

type Props = Omit<SelectProps<string | number>, 'value' | 'onChange'>;

export function FormSelect<Values extends FieldValues, Output>(
  props: Props & FormFieldProps<Values, Output>,
) {
  const { control, name, ...rest } = props;
  const { value, onChange, error } = useField({ control, name });
  return <Select value={value} onChange={onChange} error={error} {...rest} />;
}
