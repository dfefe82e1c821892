import { t } from 'i18next';

import type { Lesson } from '@/core/schemas/lesson';

/** `Chimie · Seconde · Les atomes` */
export function placeName(place: Pick<Lesson, 'subjectId' | 'grade'>, lesson?: Lesson): string {
  const names = [t(`school.subject.${place.subjectId}`), t(`school.grade.${place.grade}`)];
  return [...names, lesson?.title].filter(Boolean).join(' · ');
}
