import { z } from 'zod';

import { LIMITS } from '@/core/limits';
import { type Complexity, exerciseInputSchema } from '@/core/schemas/exercise';
import { titleSchema } from '@/core/schemas/fields';
import { type Resource, resourceInputSchema } from '@/core/schemas/resource';
import type { Track } from '@/core/schemas/school';

import { slugOf } from '@/core/slug';

// The front matter of each kind of file: the core schemas, fed with values as teachers type them.

/** A stored word or one of its French names, whatever the case and accents. */
function wordSchema<Word extends string>(frenchNames: Record<Word, string[]>) {
  const words = Object.keys(frenchNames) as Word[];
  const choices = words.map((word) => `${word} (${frenchNames[word][0]})`);
  const meaningOf = (typed: string) =>
    words.find((word) => [word, ...frenchNames[word]].map(slugOf).includes(slugOf(typed)));
  return z.preprocess(
    (typed) => (typeof typed === 'string' ? meaningOf(typed) : typed),
    z.enum(words, new Intl.ListFormat('fr', { type: 'disjunction' }).format(choices)),
  );
}

function typedNumber(typed: unknown) {
  return typeof typed === 'string' && /^\d+$/.test(typed) ? Number(typed) : typed;
}

function typedList(typed: unknown) {
  return typeof typed === 'string' ? typed.split(/[,;]/) : typed;
}

function listSchema<Item extends z.ZodType>(item: Item, max = Infinity) {
  return z
    .array(item, 'une liste, avec un « - » devant chaque élément')
    .max(max, `${max} éléments au plus`);
}

const complexity = wordSchema<Complexity>({
  easy: ['facile'],
  medium: ['moyen', 'moyenne'],
  hard: ['difficile'],
  advanced: ['avancé', 'avancée'],
});

const track = wordSchema<Track>({
  science: ['scientifique', 'sciences'],
  literature: ['littéraire'],
  economics: ['économique', 'économique et sociale'],
  technical: ['technique'],
  other: ['autre'],
});

const resource = resourceInputSchema.extend({
  type: wordSchema<Resource['type']>({ pdf: ['document'], link: ['lien'], video: ['vidéo'] }),
});

export const lessonHeaderSchema = z.strictObject({
  title: titleSchema,
  tracks: z.preprocess(typedList, listSchema(track).default([])),
});

export const exerciseHeaderSchema = z.strictObject({
  title: titleSchema,
  complexity,
  relevance: z.preprocess(typedNumber, exerciseInputSchema.shape.relevance),
  unlockMinutes: z.preprocess(typedNumber, exerciseInputSchema.shape.unlockMinutes),
  resources: listSchema(resource, LIMITS.resourcesPerExercise).default([]),
  checks: listSchema(z.string('une expression entre guillemets droits')).default([]),
});

export const handoutHeaderSchema = z.strictObject({
  title: titleSchema,
  exercises: z.preprocess(
    typedList,
    listSchema(
      z.string('leçon/exercice, comme derivation/tangente'),
      LIMITS.exercisesPerHandout,
    ).min(1, 'au moins un exercice'),
  ),
});
