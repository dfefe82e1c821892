import { nextLesson } from '@/core/listing/lessons';
import { nextInHandout, nextInLesson } from '@/core/listing/next-exercise';
import type { Exercise } from '@/core/schemas/exercise';
import { isDone } from '@/core/work/progress';
import { useAccount, useProfile } from '@/hooks/account/AccountProvider';
import { useLessons } from '@/hooks/catalogue/useLessons';
import { useLoad } from '@/hooks/useLoad';
import { useWork } from '@/hooks/work/useWork';
import { exerciseRoute } from '@/lib/links/routes';
import { lessonExercisesQuery } from '@/lib/queries/exercises';
import { handoutQuery } from '@/lib/queries/handouts';

interface NextStep {
  to: 'exercise' | 'lesson' | 'handout' | 'home';
  route: string;
}

/** Where to go after this exercise; nothing while that is being read. */
export function useNextStep(exercise: Exercise, handoutId = ''): NextStep | undefined {
  const account = useAccount();
  const { track } = useProfile();
  const work = useWork(({ attempts, entries }) => ({ attempts, entries }));
  const done = (id: string) => isDone(work, id);
  const lessons = useLessons(exercise.grade);
  const handout = useLoad(handoutQuery(account, handoutId), handoutId !== '');
  const siblings = useLoad(lessonExercisesQuery(account, exercise.lessonId), handoutId === '');

  const loads = [lessons, handoutId ? handout : siblings];
  if (loads.some(({ data, failure }) => data === undefined && !failure)) return undefined;

  if (handout.data) {
    const withdrawn = (id: string) => lessons.data?.every((each) => !each.exerciseIds.includes(id));
    const next = nextInHandout(
      exercise.id,
      handout.data.exerciseIds,
      (id) => done(id) || !!withdrawn(id),
    );
    return next
      ? { to: 'exercise', route: exerciseRoute(next, handoutId) }
      : { to: 'handout', route: `/handout/${handoutId}` };
  }

  const sibling = nextInLesson(exercise, siblings.data ?? [], done);
  if (sibling) return { to: 'exercise', route: exerciseRoute(sibling.id) };
  const current = { id: exercise.lessonId, subjectId: exercise.subjectId };
  const lesson = nextLesson(current, lessons.data ?? [], track, done);
  return lesson ? { to: 'lesson', route: `/lesson/${lesson.id}` } : { to: 'home', route: '/' };
}
