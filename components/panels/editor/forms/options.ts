import { t } from 'i18next';

import { optionsOf } from '@/components/ui/options';
import type { Lesson } from '@/core/schemas/lesson';
import { GRADES, SUBJECT_IDS, type SubjectId } from '@/core/schemas/school';

export const subjectOptions = (ids: readonly SubjectId[] = SUBJECT_IDS) =>
  optionsOf(ids, (id) => t(`school.subject.${id}`));

export const gradeOptions = () => optionsOf(GRADES, (grade) => t(`school.grade.${grade}`));

export const lessonOptions = (lessons: Lesson[] = []) =>
  lessons.map(({ id, title }) => ({ value: id, label: title }));
