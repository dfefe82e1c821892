import { FormSelect } from '@/components/domain/forms/FormSelect';
import { FormPage } from '@/components/panels/editor/forms/FormPage';
import { LockNotice } from '@/components/panels/editor/forms/LockNotice';
import { MarkupField } from '@/components/panels/editor/forms/MarkupField';
import { Opening } from '@/components/panels/editor/forms/Opening';
import { gradeOptions, subjectOptions } from '@/components/panels/editor/forms/options';
import { TitleField } from '@/components/panels/editor/forms/TitleField';
import { FieldRow } from '@/components/ui/FieldRow';
import { Toggle } from '@/components/ui/Toggle';
import type { FilledHandout } from '@/core/schemas/handout';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useHandoutEditor } from '@/hooks/editor/useHandoutEditor';
import { useHandoutExercises } from '@/hooks/editor/useHandoutExercises';
import { useLock } from '@/hooks/editor/useLock';
import type { Opened } from '@/hooks/editor/useOpened';
import { fetchHandout } from '@/lib/firebase/handouts';

import { HandoutExercises } from './HandoutExercises';
import { HandoutPreview, SavedHandout } from './HandoutPreview';

function HandoutForm({ opened }: { opened: Opened<FilledHandout> }) {
  const t = useEditorTexts();
  const { form, intro, save } = useHandoutEditor(opened);
  const { control, values } = form;
  const exercises = useHandoutExercises(values.exerciseIds);
  const lock = useLock(opened.stored);
  const text = { control, readOnly: !!lock };
  const isPlaced = values.exerciseIds.length > 0;
  const place = { control, disabled: !!lock || isPlaced };

  return (
    <FormPage
      kind="handout"
      opened={opened}
      forms={[form]}
      lock={lock}
      save={lock ? undefined : save}
      toggle={
        <Toggle
          label={t('editor:fields.published')}
          on={values.published}
          onChange={(published) => form.amend({ published })}
        />
      }
      preview={
        <HandoutPreview handout={values} exercises={exercises.data} onRendered={intro.onRendered} />
      }
      newer={<SavedHandout handout={form.latest} />}
    >
      <LockNotice lock={lock} />
      <FieldRow>
        <FormSelect
          {...place}
          name="subjectId"
          label={t('editor:fields.subject')}
          options={subjectOptions()}
        />
        <FormSelect
          {...place}
          name="grade"
          label={t('editor:fields.grade')}
          options={gradeOptions()}
          hint={isPlaced && !lock ? t('editor:handout.placed') : undefined}
        />
      </FieldRow>
      <TitleField {...text} name="title" />
      <MarkupField
        getValues={form.getValues}
        {...text}
        name="intro"
        label={t('handouts.intro')}
        placeholder={t('editor:fields.introPlaceholder')}
        report={intro.report}
      />
      <HandoutExercises
        handout={values}
        exercises={exercises}
        onChange={(exerciseIds) => form.amend({ exerciseIds })}
        readOnly={!!lock}
      />
    </FormPage>
  );
}

export function HandoutFormPanel({ id }: { id: string }) {
  return (
    <Opening kind="handout" id={id} fetch={fetchHandout}>
      {(opened) => <HandoutForm opened={opened} />}
    </Opening>
  );
}
