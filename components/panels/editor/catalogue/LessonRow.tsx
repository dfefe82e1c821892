import { ContentRow } from '@/components/panels/editor/lists/ContentRow';
import type { Lesson } from '@/core/schemas/lesson';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { itemRoute } from '@/lib/editor/routes';

export function LessonRow({ lesson }: { lesson: Lesson }) {
  const t = useEditorTexts();
  const published = t('editor:lesson.published', { count: lesson.exerciseIds.length });
  const tracks = lesson.tracks.map((track) => t(`school.track.${track}`)).join(', ');
  return (
    <ContentRow
      tile={{ accent: lesson.subjectId, text: String(lesson.order) }}
      title={lesson.title}
      detail={`${published} · ${tracks || t('editor:lesson.allTracks')}`}
      route={itemRoute('lessons', lesson.id)}
      content={lesson}
    />
  );
}
