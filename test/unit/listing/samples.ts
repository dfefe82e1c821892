import type { Lesson } from '@/core/schemas/lesson';

/** Holds one exercise, of the same id, unless told. */
export function lesson(id: string, order: number, fields: Partial<Lesson> = {}): Lesson {
  const place = { subjectId: 'math', grade: 11, ownerUid: null } as const;
  return { ...place, id, title: id, order, tracks: [], exerciseIds: [id], ...fields };
}

export const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

export const among = (doneIds: string[]) => (id: string) => doneIds.includes(id);
