import { FormSelect } from '@/components/domain/forms/FormSelect';
import { MarkupField } from '@/components/panels/editor/forms/MarkupField';
import { optionsOf } from '@/components/ui/options';
import { Text } from '@/components/ui/Text';
import type { MarkupReport } from '@/core/markup/protocol';
import { SOLUTION_STATUSES } from '@/core/schemas/solution';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import type { ExerciseEditor } from '@/hooks/editor/useExerciseEditor';

interface Props {
  form: ExerciseEditor['solution'];
  report: MarkupReport | undefined;
  readOnly: boolean;
}

export function SolutionFields({ form, report, readOnly }: Props) {
  const t = useEditorTexts();
  const { control, values } = form;
  const mustBeDraft = !!report?.problems.length && values.status !== 'draft';
  return (
    <>
      <MarkupField
        getValues={form.getValues}
        {...{ control, report, readOnly }}
        name="text"
        label={t('solution.title')}
        placeholder={t('editor:fields.solutionPlaceholder')}
      />
      {report && values.text.trim() !== '' && (
        <Text tone="muted">
          {t('editor:findings.steps', { count: Math.max(1, report.questions.length) })}
        </Text>
      )}
      <FormSelect
        control={control}
        name="status"
        label={t('editor:fields.status')}
        options={optionsOf(SOLUTION_STATUSES, (status) => t(`editor:statuses.${status}`))}
        hint={t(
          mustBeDraft ? 'editor:findings.saveAsDraft' : `editor:statusHints.${values.status}`,
        )}
        disabled={readOnly}
        className="max-w-[400px]"
      />
    </>
  );
}
