import { router } from 'expo-router';

import { FormSelect } from '@/components/domain/forms/FormSelect';
import {
  gradeOptions,
  lessonOptions,
  subjectOptions,
} from '@/components/panels/editor/forms/options';
import { FieldRow } from '@/components/ui/FieldRow';
import { Notice } from '@/components/ui/Notice';
import { Select } from '@/components/ui/Select';
import { useAllLessons } from '@/hooks/editor/useCatalogue';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import type { ExerciseEditor } from '@/hooks/editor/useExerciseEditor';
import { useAction } from '@/hooks/useAction';
import { lessonsRoute } from '@/lib/editor/routes';

export interface ExerciseFieldsProps {
  form: ExerciseEditor['exercise'];
  readOnly: boolean;
}

/** The exercise's lesson, found by its subject and its grade. */
export function PlaceFields({ form, readOnly }: ExerciseFieldsProps) {
  const t = useEditorTexts();
  const { subjectId, grade } = form.values;
  const lessons = useAllLessons(subjectId, grade);
  const retry = useAction(lessons.refresh);
  return (
    <>
      <FieldRow>
        <Select
          label={t('editor:fields.subject')}
          options={subjectOptions()}
          value={subjectId}
          onChange={(next) => next !== subjectId && form.amend({ subjectId: next, lessonId: '' })}
          disabled={readOnly}
        />
        <Select
          label={t('editor:fields.grade')}
          options={gradeOptions()}
          value={grade}
          onChange={(next) => next !== grade && form.amend({ grade: next, lessonId: '' })}
          disabled={readOnly}
        />
        <FormSelect
          control={form.control}
          name="lessonId"
          label={t('editor:fields.lesson')}
          placeholder={t('editor:fields.choose')}
          options={lessonOptions(lessons.data)}
          disabled={readOnly || !lessons.data?.length}
        />
      </FieldRow>
      {lessons.data?.length === 0 && (
        <Notice
          icon="book-outline"
          text={t('editor:lesson.empty')}
          action={{
            label: t('editor:lesson.create'),
            onPress: () => router.navigate(lessonsRoute(subjectId, grade)),
          }}
        />
      )}
      {!lessons.data && lessons.failure && (
        <Notice
          icon="alert-circle-outline"
          text={t('editor:lesson.unread')}
          action={{ label: t('common.retry'), onPress: retry.run }}
        />
      )}
    </>
  );
}
