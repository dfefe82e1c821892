import { type Exercise, exerciseSchema } from '@/core/schemas/exercise';
import { type MarkedText, searchInputSchema } from '@/core/schemas/search';
import { ExerciseIndex } from '@/core/search/exercise-index';
import { spellingsToSeek } from '@/core/search/query';
import { resultsOf } from '@/core/search/results';
import { sampleExercise } from '@/test/support/sample-exercise';

/** An index of these exercises. Each has a lesson of its own. */
export function shelfOf(exercises: (Partial<Exercise> & { lesson?: string })[]) {
  const index = new ExerciseIndex();
  exercises.forEach(({ lesson = 'Divers', ...fields }, at) => {
    const lessonId = `lesson-${at}`;
    index.nameLesson(lessonId, lesson);
    const written = { lessonId, title: 'Sans titre', answerKeyStatus: 'none', ...fields } as const;
    index.put(exerciseSchema.parse(sampleExercise(`e${at}`, written)));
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
