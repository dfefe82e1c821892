import type { ReactNode } from 'react';

import { gradeOptions, subjectOptions } from '@/components/panels/editor/forms/options';
import { FieldRow } from '@/components/ui/FieldRow';
import type { Narrowing } from '@/core/editor/narrowing';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

import { FilterSelect } from './FilterSelect';

export interface NarrowingProps {
  narrowing: Narrowing;
  narrow(change: Narrowing): void;
}

/** Narrows a list by subject and grade. The children are one more field on the same line. */
export function PlaceFilters(props: NarrowingProps & { children?: ReactNode }) {
  const { narrowing, narrow, children } = props;
  const t = useEditorTexts();
  return (
    <FieldRow>
      <FilterSelect
        label={t('editor:fields.subject')}
        all={t('editor:list.allPlaces')}
        options={subjectOptions()}
        value={narrowing.subjectId}
        onChange={(subjectId) => narrow({ subjectId, lessonId: undefined })}
      />
      <FilterSelect
        label={t('editor:fields.grade')}
        all={t('editor:list.allPlaces')}
        options={gradeOptions()}
        value={narrowing.grade}
        onChange={(grade) => narrow({ grade, lessonId: undefined })}
      />
      {children}
    </FieldRow>
  );
}
