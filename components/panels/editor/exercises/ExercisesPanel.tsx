import { View } from 'react-native';

import { NothingMatches } from '@/components/domain/listing/NothingMatches';
import { ExerciseRow } from '@/components/panels/editor/lists/ExerciseRow';
import { NewButton } from '@/components/panels/editor/lists/NewButton';
import { PagedList } from '@/components/panels/editor/lists/PagedList';
import { ConsolePage } from '@/components/panels/editor/shell/ConsolePage';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { isNarrowed } from '@/core/editor/narrowing';
import type { Exercise } from '@/core/schemas/exercise';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useExerciseList } from '@/hooks/editor/useExerciseList';
import { usePublishing } from '@/hooks/editor/usePublishing';
import { itemRoute } from '@/lib/editor/routes';
import { failureMessage } from '@/lib/i18n/messages';

import { ExerciseFilters } from './ExerciseFilters';

export function ExercisesPanel() {
  const t = useEditorTexts();
  const { pages, total, ...filters } = useExerciseList();
  const { candidates, chosen, refused, publish, ...ticks } = usePublishing(pages.data);

  const row = (exercise: Exercise) => (
    <ExerciseRow
      exercise={exercise}
      route={itemRoute('exercises', exercise.id)}
      error={
        refused[exercise.id] && !exercise.published
          ? failureMessage(refused[exercise.id])
          : undefined
      }
      checkbox={
        candidates.includes(exercise) && (
          <Checkbox
            label={exercise.title}
            checked={chosen.includes(exercise)}
            onPress={() => ticks.toggle(exercise.id)}
          />
        )
      }
    />
  );

  const header = (
    <>
      <ExerciseFilters {...filters} />
      {candidates.length > 1 && (
        <View className="flex-row pl-6">
          <Checkbox
            label={t('editor:publishing.all', { count: candidates.length })}
            checked={ticks.allChosen}
            onPress={ticks.toggleAll}
          >
            <Text>{t('editor:publishing.all', { count: candidates.length })}</Text>
          </Checkbox>
        </View>
      )}
    </>
  );

  const empty = isNarrowed(filters.narrowing) ? (
    <NothingMatches setFilters={filters.clear} />
  ) : (
    <EmptyState
      icon="create-outline"
      title={t('editor:exercise.empty')}
      hint={t('editor:exercise.emptyHint')}
    />
  );

  return (
    <ConsolePage
      title={t('editor:sections.exercises')}
      detail={total === undefined ? '' : t('catalogue.exercises', { count: total })}
      actions={
        chosen.length > 0 ? (
          <Button
            icon="eye-outline"
            label={t('editor:publishing.publish', { count: chosen.length })}
            busy={publish.busy}
            onPress={publish.run}
            className="grow px-5"
          />
        ) : (
          <NewButton kind="exercise" />
        )
      }
    >
      <PagedList pages={pages} row={row} header={header} empty={empty} />
    </ConsolePage>
  );
}
