import type { SubjectId } from '@/core/schemas/school';

// Every function here takes a spelling: a word without case or accents.

const setOf = (words: string) => new Set(words.split(/\s+/));

/** Never indexed, never looked for. */
export const GRAMMAR_WORDS =
  setOf(`a ai au aux avec ce ces cet cette dans de des du dun dune elle en
  est et il je la le les leur ma me mes moi mon ne on ou par pour qu que quel quelle quelles quels
  qui sa se ses sont sur ta te tes tu un une`);

/** Said around a topic. They help an exercise that has them, and exclude none that lacks them. */
export const FILLER_TERMS = setOf(`aide bac besoin calculer chapitre cherche chimie classe comment
  correction corrige cour demain demontrer determiner devoir difficile etudier exercice exo facile
  faire fiche lecon math mathematique montrer niveau physique premiere probleme resoudre reviser
  revision seconde serie stp sujet svp terminale tle trouver veux`);

export const SUBJECT_TERMS = new Map<string, SubjectId>([
  ['math', 'math'],
  ['mathematique', 'math'],
  ['physique', 'physics'],
  ['chimie', 'chemistry'],
]);

/** The form in the index, shared by singular and plural, and by « dérivé » and « dérivée ». */
export function termOf(spelling: string): string {
  if (spelling.length < 4) return spelling;
  return spelling
    .replace(/(?<=..(?:eau|yau|eu|ou)|^(?:eau|[fj]eu))x$|(?<!s)s$/, '')
    .replace(/(?<=..)aux$/, 'al')
    .replace(/^traval$/, 'travail')
    .replace(/(?<=..e)e$/, '');
}

/** What a family of words starts with: « dérivation » and « dérivable » give `deriv`. */
export function rootOf(term: string): string {
  return term.replace(/(?<=[a-z]{5})(?:abilite|ation|ement|able|ique|(?<=el)le|er|ie|e)$/, '');
}

const SOUNDS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/y/g, 'i'],
  [/ch(?![lr])/g, 'ʃ'],
  [/h/g, ''],
  [/s?c(?=[ei])|t(?=ion|iel)|z/g, 's'],
  [/qu?|c/g, 'k'],
  [/x/g, 'ks'],
  [/g(?=[ei])/g, 'j'],
  [/e?au/g, 'o'],
  [/(.)\1/g, '$1'],
  [/[ae][nm](?![aeiou])/g, 'an'],
  [/[ae]i/g, 'e'],
  [/e$/, ''],
];

/** Equal for words that are said alike: `cinetik` and `cinetique`. */
export function soundOf(term: string): string {
  return SOUNDS.reduce((sound, [letters, said]) => sound.replace(letters, said), term);
}
