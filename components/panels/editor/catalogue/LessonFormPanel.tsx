import { FormSelect } from '@/components/domain/forms/FormSelect';
import { FormText } from '@/components/domain/forms/FormText';
import { FormPage } from '@/components/panels/editor/forms/FormPage';
import { LockNotice } from '@/components/panels/editor/forms/LockNotice';
import { Opening } from '@/components/panels/editor/forms/Opening';
import { gradeOptions, subjectOptions } from '@/components/panels/editor/forms/options';
import { TitleField } from '@/components/panels/editor/forms/TitleField';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldRow } from '@/components/ui/FieldRow';
import { optionsOf } from '@/components/ui/options';
import { LESSON_FORM, lessonValuesOf } from '@/core/editor/catalogue-forms';
import type { Lesson } from '@/core/schemas/lesson';
import { TRACKS } from '@/core/schemas/school';
import { useAllSubjects } from '@/hooks/editor/useCatalogue';
import { useCatalogueForm } from '@/hooks/editor/useCatalogueForm';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import type { Opened } from '@/hooks/editor/useOpened';
import { lessonsRoute } from '@/lib/editor/routes';
import { fetchLesson } from '@/lib/firebase/catalogue';
import { saveLesson } from '@/lib/firebase/editor/catalogue';

import { LessonRow } from './LessonRow';

/** A student of no listed track is shown every lesson alike. */
const LESSON_TRACKS = TRACKS.filter((track) => track !== 'other');

function LessonForm({ opened }: { opened: Opened<Lesson> }) {
  const t = useEditorTexts();
  const { id, stored, start } = opened;
  const subjectIds = useAllSubjects().data?.map((subject) => subject.id);
  const { form, page } = useCatalogueForm({
    kind: 'lesson',
    model: LESSON_FORM,
    opened,
    saved: lessonValuesOf(stored, start),
    write: (server, input) => saveLesson(server, id, input),
    listOf: ({ subjectId, grade }) => lessonsRoute(subjectId, grade),
  });
  const text = { control: form.control, readOnly: !!page.lock };
  const place = { control: form.control, disabled: !!stored };

  return (
    <FormPage {...page} newer={stored && <LessonRow lesson={stored} />}>
      <LockNotice lock={page.lock} />
      <TitleField {...text} name="title" />
      <FieldRow>
        <FormSelect
          {...place}
          name="subjectId"
          label={t('editor:fields.subject')}
          placeholder={t('editor:fields.choose')}
          options={subjectOptions(subjectIds)}
        />
        <FormSelect
          {...place}
          name="grade"
          label={t('editor:fields.grade')}
          options={gradeOptions()}
          hint={t('editor:lesson.placeHint')}
        />
        <FormText
          {...text}
          name="order"
          label={t('editor:fields.position')}
          hint={t('editor:fields.positionHint')}
          inputMode="numeric"
        />
      </FieldRow>
      <ChipGroup
        label={t('editor:lesson.tracks')}
        hint={t('editor:lesson.tracksHint')}
        options={optionsOf(LESSON_TRACKS, (track) => t(`school.track.${track}`))}
        values={form.values.tracks}
        onChange={(tracks) => form.amend({ tracks })}
        disabled={text.readOnly}
      />
    </FormPage>
  );
}

export function LessonFormPanel({ id }: { id: string }) {
  return (
    <Opening kind="lesson" id={id} fetch={fetchLesson}>
      {(opened) => <LessonForm opened={opened} />}
    </Opening>
  );
}
