import { FormSelect } from '@/components/domain/forms/FormSelect';
import { FormText } from '@/components/domain/forms/FormText';
import { FormPage } from '@/components/panels/editor/forms/FormPage';
import { LockNotice } from '@/components/panels/editor/forms/LockNotice';
import { Opening } from '@/components/panels/editor/forms/Opening';
import { subjectOptions } from '@/components/panels/editor/forms/options';
import { ConsolePage } from '@/components/panels/editor/shell/ConsolePage';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldRow } from '@/components/ui/FieldRow';
import { Text } from '@/components/ui/Text';
import { missingSubjects, SUBJECT_FORM, subjectValuesOf } from '@/core/editor/catalogue-forms';
import type { Subject } from '@/core/schemas/lesson';
import { useAllSubjects } from '@/hooks/editor/useCatalogue';
import { useCatalogueForm } from '@/hooks/editor/useCatalogueForm';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import type { Opened } from '@/hooks/editor/useOpened';
import { fetchSubject, saveSubject } from '@/lib/firebase/editor/catalogue';

function SubjectForm({ opened }: { opened: Opened<Subject> }) {
  const t = useEditorTexts();
  const { stored, start } = opened;
  const missing = missingSubjects(useAllSubjects().data ?? []);
  const { form, page } = useCatalogueForm({
    kind: 'subject',
    model: SUBJECT_FORM,
    opened,
    saved: subjectValuesOf(stored, start),
    write: saveSubject,
  });
  const newer = <Text strong>{t('editor:subject.position', { order: form.latest.order })}</Text>;

  if (!stored && missing.length === 0) {
    return (
      <ConsolePage title={t('editor:subject.new')} back={page.back}>
        <EmptyState icon="grid-outline" title={t('editor:subject.allExist')} />
      </ConsolePage>
    );
  }
  return (
    <FormPage {...page} newer={newer}>
      <LockNotice lock={page.lock} />
      <FieldRow>
        <FormSelect
          control={form.control}
          name="name"
          label={t('editor:fields.subject')}
          placeholder={t('editor:fields.choose')}
          options={subjectOptions(stored ? [stored.id] : missing)}
          disabled={!!stored}
        />
        <FormText
          control={form.control}
          name="order"
          label={t('editor:fields.position')}
          hint={t('editor:fields.positionHint')}
          inputMode="numeric"
          readOnly={!!page.lock}
        />
      </FieldRow>
    </FormPage>
  );
}

export function SubjectFormPanel({ id }: { id: string }) {
  return (
    <Opening kind="subject" id={id} fetch={fetchSubject}>
      {(opened) => <SubjectForm opened={opened} />}
    </Opening>
  );
}
