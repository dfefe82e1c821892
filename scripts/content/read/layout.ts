import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { LIMITS } from '@/core/limits';
import { idSchema, positionSchema } from '@/core/schemas/fields';
import { type Grade, GRADES, SUBJECT_IDS, type SubjectId } from '@/core/schemas/school';

import { slugOf } from '@/core/slug';

/** What a file's path says about it. */
export type Place = { path: string; id: string; subjectId: SubjectId; grade: Grade } & (
  { kind: 'lesson'; order: number } | { kind: 'exercise'; lessonId: string } | { kind: 'handout' }
);
export type PlaceOf<Kind> = Extract<Place, { kind: Kind }>;

/** The files at or under `target` that were meant as content, even with the wrong extension. */
export function listTextFiles(target: string): string[] {
  if (statSync(target).isFile()) return [target];
  return readdirSync(target)
    .filter((name) => !/^([.~]|readme\.|node_modules$)/i.test(name))
    .sort()
    .flatMap((name) => {
      const entry = path.join(target, name);
      const found = statSync(entry, { throwIfNoEntry: false });
      if (found?.isDirectory()) return listTextFiles(entry);
      return found && /\.(md|markdown|txt)$/i.test(name) ? [entry] : [];
    });
}

/** Only the last four steps of a path count, so any part of a catalogue can be read alone. */
export function placeOf(filePath: string): Place | { fault: string } {
  const [subjectName, gradeName, folder = ''] = path.resolve(filePath).split(path.sep).slice(-4);
  const { name, ext } = path.parse(filePath);
  if (ext.toLowerCase() !== '.md') return { fault: 'Le nom de ce fichier doit finir par « .md ».' };
  const subjectId = SUBJECT_IDS.find((id) => id === subjectName?.toLowerCase());
  const grade = GRADES.find((known) => String(known) === gradeName);
  if (!subjectId || !grade) {
    return {
      fault: `Ce fichier doit être dans matière/classe/leçon, comme math/11/05-derivation. Matières : ${SUBJECT_IDS.join(', ')}. Classes : ${GRADES.join(', ')}.`,
    };
  }

  const [, number, lessonSlug] = /^(\d+)-(.+)$/.exec(slugOf(folder)) ?? [];
  const folderId = `${subjectId}-${grade}-${lessonSlug ?? slugOf(folder)}`;
  const slug = slugOf(name);
  const place = { path: filePath, subjectId, grade, id: `${folderId}-${slug}` };
  if (!slug || !idSchema.safeParse(place.id).success) {
    return {
      fault: `Le chemin donne l’identifiant « ${place.id} » : il faut un nom en lettres ou chiffres, et ${LIMITS.idLength} caractères au plus en tout.`,
    };
  }
  if (slugOf(folder) === 'handouts') return { ...place, kind: 'handout' };
  const order = positionSchema.safeParse(Number(number)).data;
  if (order === undefined) {
    return {
      fault: `Le dossier « ${folder} » doit commencer par le numéro de la leçon (${LIMITS.position.max} au plus), comme 05-derivation.`,
    };
  }
  return slug === 'lesson'
    ? { ...place, kind: 'lesson', id: folderId, order }
    : { ...place, kind: 'exercise', lessonId: folderId };
}

/** Every well-placed file in the same grade folders: an id can collide with or name any of them. */
export function placesAround(places: Place[]): Place[] {
  const gradeFolders = new Set(places.map((place) => path.join(place.path, '../..')));
  return [...gradeFolders]
    .flatMap(listTextFiles)
    .map(placeOf)
    .filter((place) => 'kind' in place);
}
