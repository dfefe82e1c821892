import { useState } from 'react';
import { View } from 'react-native';

import { FormPage } from '@/components/panels/editor/forms/FormPage';
import { LockNotice } from '@/components/panels/editor/forms/LockNotice';
import { Opening } from '@/components/panels/editor/forms/Opening';
import { optionsOf } from '@/components/ui/options';
import { Segmented } from '@/components/ui/Segmented';
import { Toggle } from '@/components/ui/Toggle';
import type { WholeExercise } from '@/core/editor/exercise-form';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useExerciseEditor } from '@/hooks/editor/useExerciseEditor';
import type { Opened } from '@/hooks/editor/useOpened';
import { EXERCISE_TABS, routeBackFrom } from '@/lib/editor/routes';
import { fetchWholeExercise } from '@/lib/firebase/editor/exercises';

import { ExerciseNotices } from './ExerciseNotices';
import { ExercisePreview, type ExerciseReports } from './ExercisePreview';
import { ResourceFields } from './ResourceFields';
import { SolutionFields } from './SolutionFields';
import { StatementFields } from './StatementFields';

interface RouteOptions {
  /** The queue that opened the form. */
  from?: string;
  tab?: string;
}

function ExerciseForm({ opened, ...route }: RouteOptions & { opened: Opened<WholeExercise> }) {
  const t = useEditorTexts();
  const firstTab = EXERCISE_TABS.find((each) => each === route.tab) ?? 'statement';
  const editor = useExerciseEditor(opened, firstTab);
  const { tab, exercise, solution, exerciseLock, solutionLock } = editor;
  const [reports, setReports] = useState<ExerciseReports>({});
  const lock = tab === 'solution' ? solutionLock : exerciseLock;

  return (
    <FormPage
      kind="exercise"
      opened={opened}
      forms={[exercise, solution]}
      lock={exerciseLock}
      save={exerciseLock && lock ? undefined : editor.save}
      back={routeBackFrom(opened.id, route.from)}
      toggle={
        <Toggle
          label={t('editor:fields.published')}
          on={exercise.values.published}
          onChange={(published) => exercise.amend({ published })}
          disabled={!!exerciseLock}
        />
      }
      preview={
        <ExercisePreview
          exercise={exercise.values}
          solution={solution.values}
          voided={editor.voided}
          withSolution={tab === 'solution'}
          onRendered={setReports}
        />
      }
      previewOf={tab === 'solution' ? tab : 'statement'}
      newer={
        <ExercisePreview
          exercise={exercise.latest}
          solution={solution.latest}
          withSolution={solution.outdated}
        />
      }
    >
      <View className="max-w-[400px]">
        <Segmented
          options={optionsOf(EXERCISE_TABS, (each) => t(`editor:tabs.${each}`))}
          value={tab}
          onChange={editor.setTab}
        />
      </View>
      <LockNotice lock={lock} />
      <ExerciseNotices editor={editor} />
      {tab === 'statement' && (
        <StatementFields form={exercise} reports={reports} readOnly={!!lock} />
      )}
      {tab === 'solution' && (
        <SolutionFields form={solution} report={reports.solution} readOnly={!!lock} />
      )}
      {tab === 'resources' && <ResourceFields form={exercise} readOnly={!!lock} />}
    </FormPage>
  );
}

export function ExerciseFormPanel({ id, ...route }: RouteOptions & { id: string }) {
  return (
    <Opening kind="exercise" id={id} fetch={fetchWholeExercise}>
      {(opened) => <ExerciseForm opened={opened} {...route} />}
    </Opening>
  );
}
