import MiniSearch from 'minisearch';

import {
  type Counts,
  type Exercise,
  type ExerciseSummary,
  exerciseSummarySchema,
} from '@/core/schemas/exercise';

import { GRAMMAR_WORDS } from './french';
import { plainTextOf } from './plain-text';
import { readingsOf, type Sought, wholeSubjectsIn } from './query';
import { type Field, FIELD_POINTS, type Finding, findingOf } from './ranking';
import { Vocabulary } from './vocabulary';
import { spellingOf, splitWords } from './words';

type Entry = Record<Field, string> & { id: string; exercise: ExerciseSummary };

/** An exercise that answers a query, with its plain texts and what each word found in them. */
export type Match = Entry & { findings: Finding[] };

/** Exercises, to be found by the words of their title, their lesson and their statement. */
export class ExerciseIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly lessonTitles = new Map<string, string>();
  private readonly vocabulary = new Vocabulary();
  private readonly termOfWord = new Map<string, string>();
  private readonly engine = new MiniSearch<Entry>({
    fields: Object.keys(FIELD_POINTS),
    tokenize: splitWords,
    processTerm: (word, field) => {
      const term = this.termOfWord.get(word) ?? this.learn(word);
      // A lone letter or digit tells titles apart (« Vitamine C »), but is in every statement.
      return term.length === 1 && field === 'statement' ? null : term;
    },
    searchOptions: { tokenize: (term) => [term], processTerm: (term) => term, boost: FIELD_POINTS },
  });

  put(exercise: Exercise): void {
    this.replace({
      id: exercise.id,
      exercise: exerciseSummarySchema.parse(exercise),
      title: exercise.title,
      lessonTitle: this.lessonTitles.get(exercise.lessonId) ?? '',
      statement: plainTextOf(exercise.statement),
    });
  }

  remove(id: string): void {
    const entry = this.entries.get(id);
    if (entry) this.engine.remove(entry);
    this.entries.delete(id);
  }

  nameLesson(lessonId: string, lessonTitle: string): void {
    if (this.lessonTitles.get(lessonId) === lessonTitle) return;
    this.lessonTitles.set(lessonId, lessonTitle);
    for (const entry of [...this.entries.values()]) {
      if (entry.exercise.lessonId === lessonId) this.replace({ ...entry, lessonTitle });
    }
  }

  recount(id: string, counts: Counts): void {
    const entry = this.entries.get(id);
    if (entry) Object.assign(entry.exercise, counts);
  }

  /** Every match, in no order. */
  find(spellings: string[]): Match[] {
    const matches = this.findByWords(spellings);
    const subjectIds = wholeSubjectsIn(spellings);
    if (subjectIds.length === 0) return matches;

    const found = new Set(matches.map(({ id }) => id));
    const others = [...this.entries.values()].filter(
      ({ id, exercise }) => !found.has(id) && subjectIds.includes(exercise.subjectId),
    );
    return [...matches, ...others.map((entry) => ({ ...entry, findings: [] }))];
  }

  private findByWords(spellings: string[]): Match[] {
    for (const reading of readingsOf(spellings, this.vocabulary)) {
      const matches = this.matching(reading);
      if (matches.length > 0) return matches;
    }
    return [];
  }

  private matching(reading: Sought[]): Match[] {
    const [first, ...others] = [...reading].sort((a, b) => Number(b.required) - Number(a.required));
    if (!first) return [];

    let matches = [...this.resultsFor(first)].flatMap(([id, result]) => {
      const entry = this.entries.get(id);
      return entry ? { ...entry, findings: [findingOf(first, result)] } : [];
    });
    for (const sought of others) {
      if (matches.length === 0) break;
      const results = this.resultsFor(sought);
      if (sought.required) matches = matches.filter(({ id }) => results.has(id));
      for (const { id, findings } of matches) {
        const result = results.get(id);
        if (result) findings.push(findingOf(sought, result));
      }
    }
    return matches;
  }

  private resultsFor({ terms }: Sought) {
    const results = this.engine.search({ combineWith: 'OR', queries: [...terms.keys()] });
    return new Map(results.map((result) => [String(result.id), result]));
  }

  /** Empty for a word that is not indexed. */
  private learn(word: string): string {
    const spelling = spellingOf(word);
    const term = GRAMMAR_WORDS.has(spelling) ? '' : this.vocabulary.learn(spelling);
    this.termOfWord.set(word, term);
    return term;
  }

  private replace(entry: Entry): void {
    this.remove(entry.id);
    this.entries.set(entry.id, entry);
    this.engine.add(entry);
  }
}
