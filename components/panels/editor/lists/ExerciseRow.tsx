import type { ComponentProps } from 'react';

import { placeName } from '@/components/domain/place-name';
import { SUBJECT_ICONS } from '@/components/domain/subject-icons';
import { solutionStateOf } from '@/core/editor/narrowing';
import type { Exercise } from '@/core/schemas/exercise';
import { useLessons } from '@/hooks/catalogue/useLessons';

import { ContentRow } from './ContentRow';

type Props = Pick<ComponentProps<typeof ContentRow>, 'route' | 'checkbox' | 'error' | 'children'>;

export function ExerciseRow({ exercise, ...row }: Props & { exercise: Exercise }) {
  const { subjectId, grade, lessonId, title } = exercise;
  const lesson = useLessons(grade).data?.find(({ id }) => id === lessonId);
  return (
    <ContentRow
      {...row}
      tile={{ accent: subjectId, icon: SUBJECT_ICONS[subjectId] }}
      title={title}
      detail={placeName(exercise, lesson)}
      content={exercise}
      solution={solutionStateOf(exercise)}
    />
  );
}
