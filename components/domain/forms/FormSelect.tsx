import { type FieldValues, useController } from 'react-hook-form';

import { Select, type SelectProps } from '@/components/ui/Select';
import { validationMessage } from '@/lib/i18n/messages';

import type { FormFieldProps } from './FormText';

type Props = Omit<SelectProps<string | number>, 'value' | 'onChange'>;

export function FormSelect<Values extends FieldValues, Output>(
  props: Props & FormFieldProps<Values, Output>,
) {
  const { control, name, ...rest } = props;
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Select
      value={value}
      onChange={onChange}
      error={validationMessage(fieldState.error?.message)}
      {...rest}
    />
  );
}
