import { t } from 'i18next';
import { useState } from 'react';

import { showToast } from '@/components/ui/toasts';
import {
  EXERCISE_FORM,
  exerciseValuesOf,
  newExerciseValues,
  type WholeExercise,
} from '@/core/editor/exercise-form';
import {
  afterVoidedVerdict,
  SOLUTION_FORM,
  solutionValuesOf,
  voidsVerdict,
} from '@/core/editor/solution-form';
import { asFailure } from '@/core/failure';
import { useAccount } from '@/hooks/account/AccountProvider';
import { passOn } from '@/lib/editor/drafts';
import type { ExerciseTab } from '@/lib/editor/routes';
import { fetchSolution } from '@/lib/firebase/editor/exercises';

import { useDraftForm } from './useDraftForm';
import { useLock } from './useLock';
import type { Opened } from './useOpened';
import { useWrite } from './useWrite';

export type ExerciseEditor = ReturnType<typeof useExerciseEditor>;

/** An exercise and its solution: two documents, maybe of two owners, under one button. */
export function useExerciseEditor(opened: Opened<WholeExercise>, firstTab: ExerciseTab) {
  const { id, stored, drafts, start } = opened;
  const { storage } = useAccount();
  const [tab, setTab] = useState(firstTab);
  const saved = stored
    ? exerciseValuesOf(stored.exercise, stored.resources)
    : newExerciseValues(id, start);
  const exercise = useDraftForm(EXERCISE_FORM, saved, drafts);
  const solution = useDraftForm(SOLUTION_FORM, solutionValuesOf(id, stored?.solution), drafts);
  const voided = voidsVerdict(stored, exercise.values.statement, solution.values.text);

  function showErrors(onTab: ExerciseTab): undefined {
    setTab(onTab);
    // A text with an error takes the focus and so comes into sight. A dropdown does not.
    const cause = exercise.values.lessonId ? 'form.invalid' : 'exercise.needsLesson';
    showToast({ message: t(`editor:${cause}`) });
  }

  const ifRefusedShow = (onTab: ExerciseTab) => (error: unknown) => {
    if (asFailure(error).kind === 'refused') setTab(onTab);
    throw error;
  };

  const save = useWrite(async (server) => {
    const { subjectId, grade, lessonId, statement, baseVersion } = exercise.values;
    const hasSolution = solution.values.baseVersion > 0 || solution.values.text.trim() !== '';

    const changed = (exercise.unsaved || baseVersion === 0) && (await exercise.check());
    if (changed === undefined) {
      const { issues = [] } = EXERCISE_FORM.rules.safeParse(exercise.values).error ?? {};
      const inResources = issues.every(({ path }) => path[0] === 'resources');
      return showErrors(inResources ? 'resources' : 'statement');
    }
    const solved = solution.unsaved && hasSolution && (await solution.check());
    if (solved === undefined) return showErrors('solution');

    let exerciseVersion = baseVersion;
    let standing = { status: solution.values.status, baseVersion: solution.values.baseVersion };
    if (changed) {
      const answer = await server
        .call('saveExercise', changed.input)
        .catch(ifRefusedShow('statement'));
      exerciseVersion = answer.version;
      changed.markSaved({ baseVersion: answer.version });
      void passOn(storage, 'exercise', { subjectId, grade, lessonId });
      if (solved && voided && statement !== exercise.latest.statement) {
        standing = afterVoidedVerdict(standing, solution.latest, await fetchSolution(server, id));
        solution.amend(standing);
      }
    }
    if (solved) {
      const { status, version } = await server
        .call('saveSolution', { ...solved.input, ...standing, exerciseVersion })
        .catch(ifRefusedShow('solution'));
      solved.markSaved({ status, baseVersion: version });
    }
    if (!hasSolution) solution.amend({ status: solution.latest.status });
    if (solved && !changed) return t('editor:form.savedSolution');
    return t(exercise.values.published ? 'editor:form.savedPublished' : 'editor:form.savedHidden');
  });

  return {
    ...{ id, stored, tab, setTab, exercise, solution, voided, save },
    exerciseLock: useLock(stored?.exercise),
    solutionLock: useLock(stored?.solution),
  };
}
