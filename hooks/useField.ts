import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import { validationMessage } from '@/lib/i18n/messages';

/** One field of a form, with its error in the app's language. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  place: UseControllerProps<Values, Name, Output>,
) {
  const { field, fieldState } = useController(place);
  return { ...field, error: validationMessage(fieldState.error?.message) };
}
