import { FormSelect } from '@/components/domain/forms/FormSelect';
import { FormText } from '@/components/domain/forms/FormText';
import { MarkupField } from '@/components/panels/editor/forms/MarkupField';
import { MarkupFindings } from '@/components/panels/editor/forms/MarkupFindings';
import { TitleField } from '@/components/panels/editor/forms/TitleField';
import { FieldRow } from '@/components/ui/FieldRow';
import { optionsOf } from '@/components/ui/options';
import { Text } from '@/components/ui/Text';
import { COMPLEXITIES, RELEVANCES } from '@/core/schemas/exercise';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

import type { ExerciseReports } from './ExercisePreview';
import { type ExerciseFieldsProps, PlaceFields } from './PlaceFields';

export function StatementFields(props: ExerciseFieldsProps & { reports: ExerciseReports }) {
  const { form, reports, readOnly } = props;
  const t = useEditorTexts();
  const text = { control: form.control, readOnly };
  const choice = { control: form.control, disabled: readOnly };
  return (
    <>
      <PlaceFields form={form} readOnly={readOnly} />
      <TitleField {...text} name="title" />
      <MarkupField
        getValues={form.getValues}
        {...text}
        name="statement"
        label={t('exercise.statement')}
        placeholder={t('editor:fields.statementPlaceholder')}
        report={reports.statement}
      />
      <FormText
        {...text}
        name="instructions"
        label={t('exercise.instructions')}
        placeholder={t('editor:fields.instructionsPlaceholder')}
        multiline
      />
      {form.values.instructions.trim() !== '' && <MarkupFindings report={reports.instructions} />}
      <FieldRow>
        <FormSelect
          {...choice}
          name="complexity"
          label={t('filters.complexity')}
          options={optionsOf(COMPLEXITIES, (each) => t(`school.complexity.${each}`))}
        />
        <FormSelect
          {...choice}
          name="relevance"
          label={t('editor:fields.relevance')}
          options={optionsOf(RELEVANCES, (value) => t('editor:fields.outOf', { value }))}
        />
        <FormText
          {...text}
          name="unlockMinutes"
          label={t('editor:fields.unlockMinutes')}
          inputMode="numeric"
          trailing={
            <Text size="caption" tone="muted" className="pr-3">
              min
            </Text>
          }
        />
      </FieldRow>
    </>
  );
}
