import { complexityRankOf, type Exercise, exerciseSchema } from '@/core/schemas/exercise';
import { type MarkedText, searchInputSchema } from '@/core/schemas/search';
import { ExerciseIndex } from '@/core/search/exercise-index';
import { spellingsToSeek } from '@/core/search/query';
import { resultsOf } from '@/core/search/results';

/** An index of these exercises. Each has a lesson of its own. */
export function shelfOf(exercises: (Partial<Exercise> & { lesson?: string })[]) {
  const index = new ExerciseIndex();
  exercises.forEach(({ lesson = 'Divers', complexity = 'easy', ...fields }, at) => {
    index.nameLesson(`lesson-${at}`, lesson);
    index.put(
      exerciseSchema.parse({
        ...{ id: `e${at}`, lessonId: `lesson-${at}`, subjectId: 'math', grade: 11, createdAt: 0 },
        ...{ title: 'Sans titre', statement: 'Rien.', instructions: '', published: true },
        ...{ complexity, complexityRank: complexityRankOf(complexity), relevance: 3 },
        ...{ answerKeyStatus: 'none', viewCount: 0, completedCount: 0, likeCount: 0 },
        shareCount: 0,
        ...fields,
      }),
    );
  });

  const search = (text: string, listing = {}) =>
    resultsOf(
      index.find(spellingsToSeek(text)),
      searchInputSchema.parse({ grade: 11, text, ...listing }),
    );
  const titles = (text: string, listing = {}) =>
    search(text, listing).hits.map((hit) => hit.exercise.title);
  return { index, search, titles };
}

/** `un [mot] marqué` */
export function bracketed(text: MarkedText) {
  return text.map((part) => (part.matched ? `[${part.text}]` : part.text)).join('');
}
