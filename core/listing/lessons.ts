import type { Lesson, Subject } from '@/core/schemas/lesson';
import type { SubjectId, Track } from '@/core/schemas/school';

/** A subject's lessons that have something published, in the programme's order. */
export function lessonsOf(subjectId: SubjectId, gradeLessons: Lesson[]): Lesson[] {
  return gradeLessons
    .filter((lesson) => lesson.subjectId === subjectId && lesson.exerciseIds.length > 0)
    .sort((a, b) => a.order - b.order || a.title.localeCompare(b.title));
}

export interface SubjectSummary {
  id: SubjectId;
  lessonCount: number;
  exerciseCount: number;
}

/** The subjects that have something published for the grade. */
export function summariseSubjects(subjects: Subject[], gradeLessons: Lesson[]): SubjectSummary[] {
  return [...subjects]
    .sort((a, b) => a.order - b.order)
    .map(({ id }) => {
      const lessons = lessonsOf(id, gradeLessons);
      const exerciseCount = lessons.reduce((sum, lesson) => sum + lesson.exerciseIds.length, 0);
      return { id, lessonCount: lessons.length, exerciseCount };
    })
    .filter(({ lessonCount }) => lessonCount > 0);
}

/** The track orders lessons and never hides one. */
export function splitByTrack(lessons: Lesson[], track: Track) {
  const suits = ({ tracks }: Lesson) =>
    track === 'other' || tracks.length === 0 || tracks.includes(track);
  return { forTrack: lessons.filter(suits), others: lessons.filter((lesson) => !suits(lesson)) };
}

/** The next lesson with work left, going round to the first. Other tracks' lessons come last. */
export function nextLesson(
  current: Pick<Lesson, 'id' | 'subjectId'>,
  gradeLessons: Lesson[],
  track: Track,
  isDone: (exerciseId: string) => boolean,
): Lesson | undefined {
  const lessons = lessonsOf(current.subjectId, gradeLessons);
  const after = lessons.slice(lessons.findIndex(({ id }) => id === current.id) + 1);
  const withWork = [...after, ...lessons].filter(
    ({ id, exerciseIds }) => id !== current.id && !exerciseIds.every(isDone),
  );
  const { forTrack, others } = splitByTrack(withWork, track);
  return forTrack[0] ?? others[0];
}
