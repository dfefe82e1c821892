import { t } from 'i18next';

import type { Lesson } from '@/core/schemas/lesson';
import { GRADES, SUBJECT_IDS, type SubjectId } from '@/core/schemas/school';

export function optionsOf<T>(values: readonly T[], labelOf: (value: T) => string) {
  return values.map((value) => ({ value, label: labelOf(value) }));
}

export const subjectOptions = (ids: readonly SubjectId[] = SUBJECT_IDS) =>
  optionsOf(ids, (id) => t(`school.subject.${id}`));

export const gradeOptions = () => optionsOf(GRADES, (grade) => t(`school.grade.${grade}`));

export const lessonOptions = (lessons: Lesson[] = []) =>
  lessons.map(({ id, title }) => ({ value: id, label: title }));

/** `Chimie · Seconde · Les atomes` */
export function placeName(place: Pick<Lesson, 'subjectId' | 'grade'>, lesson?: Lesson): string {
  const names = [t(`school.subject.${place.subjectId}`), t(`school.grade.${place.grade}`)];
  return [...names, lesson?.title].filter(Boolean).join(' · ');
}
