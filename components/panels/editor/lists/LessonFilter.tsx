import { lessonOptions } from '@/components/panels/editor/forms/options';
import { useAllLessons } from '@/hooks/editor/useCatalogue';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

import { FilterSelect } from './FilterSelect';
import type { NarrowingProps } from './PlaceFilters';

export function LessonFilter({ narrowing, narrow }: NarrowingProps) {
  const t = useEditorTexts();
  const { subjectId, grade } = narrowing;
  const lessons = useAllLessons(subjectId, grade).data;
  const placed = !!subjectId && !!grade;
  return (
    <FilterSelect
      label={t('editor:fields.lesson')}
      all={t(placed ? 'editor:list.allPlaces' : 'editor:list.placeFirst')}
      options={lessonOptions(lessons)}
      value={narrowing.lessonId}
      onChange={(lessonId) => narrow({ lessonId })}
      disabled={!placed}
    />
  );
}
