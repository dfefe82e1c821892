import { nextLesson } from '@/core/listing/lessons';
import { nextInHandout, nextInLesson } from '@/core/listing/next-exercise';
import type { Exercise } from '@/core/schemas/exercise';
import { isDone } from '@/core/work/progress';
import { useProfile } from '@/hooks/account/AccountProvider';
import { useLessonExercises } from '@/hooks/catalogue/useLessonList';
import { useLessons } from '@/hooks/catalogue/useLessons';
import { useHandout } from '@/hooks/handouts/useHandouts';
import { useWork } from '@/hooks/work/useWork';
import { exerciseRoute, handoutRoute, lessonRoute } from '@/lib/links/routes';

/** Choosing the next step is not worth the data of reading a whole lesson again. */
const AS_LAST_READ = { staleTime: Infinity };

interface NextStep {
  to: 'exercise' | 'lesson' | 'nextLesson' | 'handout' | 'home';
  route: string;
}

/**
 * Where to go after this exercise; nothing while that is being read. Where it cannot be read, the
 * step is the handout or the lesson itself, whose screen says why.
 */
export function useNextStep(exercise: Exercise, handoutId?: string): NextStep | undefined {
  const { id, lessonId, subjectId, grade } = exercise;
  const { track } = useProfile();
  const work = useWork(({ attempts, entries }) => ({ attempts, entries }));
  const done = (exerciseId: string) => isDone(work, exerciseId);
  const handout = useHandout(handoutId);
  const inHandout = handoutId !== undefined && handout.data !== null;
  const siblings = useLessonExercises(lessonId, !inHandout, AS_LAST_READ);
  const lessons = useLessons(grade, AS_LAST_READ);

  if (inHandout) {
    if (!handout.data && !handout.failure) return undefined;
    const next = nextInHandout(id, handout.data?.exercises.map((each) => each.id) ?? [], done);
    return next
      ? { to: 'exercise', route: exerciseRoute(next, handoutId) }
      : { to: 'handout', route: handoutRoute(handoutId) };
  }

  if (!siblings.data) return siblings.failure && { to: 'lesson', route: lessonRoute(lessonId) };
  const sibling = nextInLesson(exercise, siblings.data, done);
  if (sibling) return { to: 'exercise', route: exerciseRoute(sibling.id) };

  if (!lessons.data && !lessons.failure) return undefined;
  const lesson = nextLesson({ id: lessonId, subjectId }, lessons.data ?? [], track, done);
  return lesson ? { to: 'nextLesson', route: lessonRoute(lesson.id) } : { to: 'home', route: '/' };
}
