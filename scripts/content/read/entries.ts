import { slugOf } from '@/core/slug';
import type { ExerciseEntry, HandoutEntry, LessonEntry } from '@/scripts/content/catalogue';
import type { Passage, SourceFile } from '@/scripts/content/problems';

import { readFrontMatter } from './front-matter';
import { exerciseHeaderSchema, handoutHeaderSchema, lessonHeaderSchema } from './headers';
import type { Place, PlaceOf } from './layout';
import { attachPictures } from './pictures';
import { readSections } from './sections';
import { passageOf } from './text';

/** An open file. Its texts and checks are set aside even if it is faulty, so one run finds all. */
type OpenFile = { file: SourceFile; lines: string[]; texts: Passage[]; checks: Passage[] };

export function readLesson(
  { file, lines }: OpenFile,
  { id, subjectId, grade, order }: PlaceOf<'lesson'>,
): LessonEntry | undefined {
  const fields = readFrontMatter(file, lines, lessonHeaderSchema)?.fields;
  if (!fields) return undefined;
  const tracks = [...new Set(fields.tracks)];
  return { id, fields: { subjectId, grade, title: fields.title, order, tracks } };
}

export function readExercise(
  { file, lines, texts, checks }: OpenFile,
  { id, lessonId }: PlaceOf<'exercise'>,
): ExerciseEntry | undefined {
  const header = readFrontMatter(file, lines, exerciseHeaderSchema);
  if (!header) return undefined;
  const entry = { id, figures: [] };
  const sections = readSections(file, lines, header.bodyStart);
  const passages = [sections.statement, sections.instructions, sections.solution].map(
    (passage) => passage && attachPictures(file, passage, entry),
  );
  texts.push(...passages.filter((passage) => passage !== undefined));
  if (!header.fields) return undefined;

  const { checks: expressions, ...fields } = header.fields;
  expressions.forEach((text, index) => {
    checks.push({ file: file.path, line: header.lineOf(['checks', index]), text });
  });
  const [statement, instructions, solution] = passages.map((passage) => passage?.text);
  if (!statement || !instructions) return undefined;
  return { ...entry, fields: { ...fields, lessonId, statement, instructions }, solution };
}

export function readHandout(
  { file, lines, texts }: OpenFile,
  { id, subjectId, grade }: PlaceOf<'handout'>,
  neighbours: Place[],
): HandoutEntry | undefined {
  const header = readFrontMatter(file, lines, handoutHeaderSchema);
  if (!header) return undefined;
  const entry = { id, figures: [] };
  const intro = attachPictures(file, passageOf(file, lines, header.bodyStart), entry);
  texts.push(intro);
  if (!header.fields) return undefined;

  const { title, exercises } = header.fields;
  const exerciseIds = exercises.map(
    (name) => `${subjectId}-${grade}-${slugOf(name.replace(/\.md$/i, ''))}`,
  );
  exerciseIds.forEach((exerciseId, index) => {
    const line = header.lineOf(['exercises', index]);
    const subject = `L’exercice « ${exercises[index]?.trim()} »`;
    if (exerciseIds.indexOf(exerciseId) < index)
      file.report(line, `${subject} est cité deux fois.`);
    if (!neighbours.some((place) => place.kind === 'exercise' && place.id === exerciseId)) {
      file.report(
        line,
        `${subject} n’existe pas dans ${subjectId}/${grade} : écris leçon/exercice sans le numéro de la leçon, comme derivation/tangente.`,
      );
    }
  });
  return { ...entry, fields: { subjectId, grade, title, intro: intro.text, exerciseIds } };
}
