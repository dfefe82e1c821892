import { SUBJECT_ICONS } from '@/components/domain/subject-icons';
import { ContentRow } from '@/components/panels/editor/lists/ContentRow';
import { NewButton } from '@/components/panels/editor/lists/NewButton';
import { PagedList } from '@/components/panels/editor/lists/PagedList';
import { ConsolePage } from '@/components/panels/editor/shell/ConsolePage';
import { EmptyState } from '@/components/ui/EmptyState';
import { missingSubjects, nextPosition } from '@/core/editor/catalogue-forms';
import { useAllSubjects } from '@/hooks/editor/useCatalogue';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { itemRoute } from '@/lib/editor/routes';

export function SubjectsPanel() {
  const t = useEditorTexts();
  const subjects = useAllSubjects();
  const [name] = subjects.data ? missingSubjects(subjects.data) : [];
  return (
    <ConsolePage
      title={t('editor:sections.subjects')}
      detail={t('editor:sectionHints.subjects')}
      actions={
        name && <NewButton kind="subject" start={{ name, order: nextPosition(subjects.data) }} />
      }
    >
      <PagedList
        pages={subjects}
        row={(subject) => (
          <ContentRow
            tile={{ accent: subject.id, icon: SUBJECT_ICONS[subject.id] }}
            title={t(`school.subject.${subject.id}`)}
            detail={t('editor:subject.position', { order: subject.order })}
            route={itemRoute('subjects', subject.id)}
            content={subject}
          />
        )}
        empty={
          <EmptyState
            icon="grid-outline"
            title={t('editor:subject.empty')}
            hint={t('editor:subject.emptyHint')}
          />
        }
      />
    </ConsolePage>
  );
}
