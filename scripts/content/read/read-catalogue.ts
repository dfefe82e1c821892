import { existsSync } from 'node:fs';
import path from 'node:path';

import { Problem } from '@/scripts/runner/problem';
import type { Catalogue } from '@/scripts/content/catalogue';
import {
  type Passage,
  type FileProblem,
  type SourceFile,
  sourceFile,
} from '@/scripts/content/problems';

import { readExercise, readHandout, readLesson } from './entries';
import { listTextFiles, type Place, placeOf, placesAround } from './layout';
import { readLines } from './text';

export type Reading = {
  /** The files that were read without a problem. */
  catalogue: Catalogue;
  problems: FileProblem[];
  /** Not yet rendered or evaluated, which is the slow part. */
  texts: Passage[];
  checks: Passage[];
};

const isSameFile = (a: Place, b: Place) => path.relative(a.path, b.path) === '';

function lessonOf(exercise: Place, neighbours: Place[]): Place | undefined {
  if (exercise.kind !== 'exercise') return undefined;
  return neighbours.find(({ kind, id }) => kind === 'lesson' && id === exercise.lessonId);
}

function reportClashes(file: SourceFile, place: Place, neighbours: Place[]) {
  const twin = neighbours.find(
    (other) => other.id === place.id && other.kind === place.kind && !isSameFile(other, place),
  );
  if (twin) {
    file.report(
      1,
      `L’identifiant « ${place.id} » est aussi celui de ${twin.path} : renomme l’un des deux.`,
    );
  }
  if (place.kind === 'exercise' && !lessonOf(place, neighbours)) {
    file.report(
      1,
      'Il manque dans ce dossier le fichier lesson.md, qui donne son titre à la leçon.',
    );
  }
}

function findPlaces(target: string, problems: FileProblem[]): Place[] {
  if (!existsSync(target)) throw new Problem(`${target} does not exist.`);
  const paths = listTextFiles(target);
  if (paths.length === 0) throw new Problem(`${target} holds no content file (.md).`);
  return paths.flatMap((file) => {
    const place = placeOf(file);
    if ('kind' in place) return [place];
    problems.push({ file, line: 1, message: place.fault });
    return [];
  });
}

/** Reads a catalogue, or any folder or file of one. An exercise brings its lesson along. */
export function readCatalogue(target: string): Reading {
  const catalogue: Catalogue = { lessons: [], exercises: [], handouts: [] };
  const reading: Reading = { catalogue, problems: [], texts: [], checks: [] };
  const { problems, texts, checks } = reading;
  const asked = findPlaces(target, problems);
  const neighbours = placesAround(asked);
  const lessons = asked.flatMap((place) => lessonOf(place, neighbours) ?? []);
  const places = new Map([...lessons, ...asked].map((place) => [path.resolve(place.path), place]));

  for (const place of places.values()) {
    const problemsBefore = problems.length;
    const keep = <Entry>(entries: Entry[], entry?: Entry) => {
      if (entry && problems.length === problemsBefore) entries.push(entry);
    };
    const file = sourceFile(place.path, problems);
    reportClashes(file, place, neighbours);
    const lines = readLines(file);
    if (!lines) continue;
    const open = { file, lines, texts, checks };
    if (place.kind === 'lesson') keep(catalogue.lessons, readLesson(open, place));
    if (place.kind === 'exercise') keep(catalogue.exercises, readExercise(open, place));
    if (place.kind === 'handout') keep(catalogue.handouts, readHandout(open, place, neighbours));
  }
  return reading;
}
