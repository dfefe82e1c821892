import { inOrder } from '@/core/editor/catalogue-forms';
import { type Grade, GRADES, type SubjectId } from '@/core/schemas/school';
import { MINUTE } from '@/core/time';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useLoad } from '@/hooks/useLoad';
import { lessonsQuery, subjectsQuery } from '@/lib/queries/catalogue';

// The student's own queries, read again sooner, and with what is still empty left in.

export function useAllSubjects() {
  const load = useLoad({ ...subjectsQuery(useAccount()), staleTime: MINUTE });
  return { ...load, data: load.data && inOrder(load.data) };
}

/** Reads nothing until both are chosen. */
export function useAllLessons(subjectId: SubjectId | undefined, grade: Grade | undefined) {
  const query = lessonsQuery(useAccount(), grade ?? GRADES[0]);
  const load = useLoad({ ...query, staleTime: MINUTE }, !!subjectId && !!grade);
  const lessons = load.data?.filter((each) => each.subjectId === subjectId && each.grade === grade);
  return { ...load, data: lessons && inOrder(lessons) };
}
