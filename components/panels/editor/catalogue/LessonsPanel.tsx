import { router } from 'expo-router';

import { gradeOptions, subjectOptions } from '@/components/panels/editor/forms/options';
import { NewButton } from '@/components/panels/editor/lists/NewButton';
import { PagedList } from '@/components/panels/editor/lists/PagedList';
import { ConsolePage } from '@/components/panels/editor/shell/ConsolePage';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldRow } from '@/components/ui/FieldRow';
import { Select } from '@/components/ui/Select';
import { nextPosition } from '@/core/editor/catalogue-forms';
import { GRADES, SUBJECT_IDS } from '@/core/schemas/school';
import { useProfile } from '@/hooks/account/AccountProvider';
import { useAllLessons, useAllSubjects } from '@/hooks/editor/useCatalogue';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { joinLoads } from '@/hooks/useLoad';
import { sectionRoute } from '@/lib/editor/routes';

import { LessonRow } from './LessonRow';

/** One subject's lessons in one grade, in the programme's order. The address says which. */
export function LessonsPanel(route: { subject?: string; grade?: string }) {
  const t = useEditorTexts();
  const ownGrade = useProfile().grade;
  const subjects = useAllSubjects();
  const subjectId =
    SUBJECT_IDS.find((id) => id === route.subject) ?? subjects.data?.[0]?.id ?? 'math';
  const grade = GRADES.find((each) => each === Number(route.grade)) ?? ownGrade;
  const lessons = joinLoads(subjects, useAllLessons(subjectId, grade), (_, found) => found);
  const hasSubject = subjects.data?.some(({ id }) => id === subjectId);

  const header = (
    <FieldRow>
      <Select
        label={t('editor:fields.subject')}
        options={subjectOptions()}
        value={subjectId}
        onChange={(subject) => router.setParams({ subject })}
      />
      <Select
        label={t('editor:fields.grade')}
        options={gradeOptions()}
        value={grade}
        onChange={(next) => router.setParams({ grade: String(next) })}
      />
    </FieldRow>
  );

  const empty = hasSubject ? (
    <EmptyState
      icon="book-outline"
      title={t('editor:lesson.empty')}
      hint={t('editor:lesson.emptyHint')}
    />
  ) : (
    <EmptyState
      icon="grid-outline"
      title={t('editor:lesson.needsSubject')}
      action={{
        label: t('editor:lesson.toSubjects'),
        onPress: () => router.navigate(sectionRoute('subjects')),
      }}
    />
  );

  const start = { subjectId, grade, order: nextPosition(lessons.data) };
  return (
    <ConsolePage
      title={t('editor:sections.lessons')}
      detail={lessons.data ? t('catalogue.lessons', { count: lessons.data.length }) : ''}
      actions={hasSubject && lessons.data && <NewButton kind="lesson" start={start} />}
    >
      <PagedList
        pages={lessons}
        row={(lesson) => <LessonRow lesson={lesson} />}
        header={header}
        empty={empty}
      />
    </ConsolePage>
  );
}
