import type { FieldValues } from 'react-hook-form';

import { type FormFieldProps, FormText } from '@/components/domain/forms/FormText';
import { LIMITS } from '@/core/limits';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

export function TitleField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & { readOnly: boolean },
) {
  const t = useEditorTexts();
  return <FormText {...props} label={t('editor:fields.title')} limit={LIMITS.titleLength} />;
}
