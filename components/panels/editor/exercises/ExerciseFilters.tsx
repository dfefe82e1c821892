import { useState } from 'react';
import { View } from 'react-native';

import { FilterSelect } from '@/components/panels/editor/lists/FilterSelect';
import { LessonFilter } from '@/components/panels/editor/lists/LessonFilter';
import { type NarrowingProps, PlaceFilters } from '@/components/panels/editor/lists/PlaceFilters';
import { TitleFilter } from '@/components/panels/editor/lists/TitleFilter';
import { useLayout } from '@/components/panels/editor/shell/useLayout';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FieldRow } from '@/components/ui/FieldRow';
import { optionsOf } from '@/components/ui/options';
import { isNarrowed, SOLUTION_STATES } from '@/core/editor/narrowing';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

/** All in sight on a wide screen. A phone folds the lists away behind a chip. */
export function ExerciseFilters({ clear, ...filters }: NarrowingProps & { clear(): void }) {
  const { narrowing, narrow } = filters;
  const t = useEditorTexts();
  const { uid } = useAccount().server;
  const { sideBar } = useLayout();
  const [unfolded, setUnfolded] = useState(false);
  const { title, ownerUid, ...foldable } = narrowing;
  const count = Object.values(foldable).filter((value) => value !== undefined).length;

  const lists = (
    <>
      <PlaceFilters {...filters}>
        <LessonFilter {...filters} />
      </PlaceFilters>
      <FieldRow>
        {sideBar && <TitleFilter {...filters} />}
        <FilterSelect
          label={t('editor:list.publication')}
          all={t('editor:list.allStates')}
          options={[
            { value: true, label: t('editor:fields.published') },
            { value: false, label: t('editor:list.unpublished') },
          ]}
          value={narrowing.published}
          onChange={(published) => narrow({ published })}
        />
        <FilterSelect
          label={t('filters.answerKey')}
          all={t('editor:list.allStates')}
          options={optionsOf(SOLUTION_STATES, (state) => t(`editor:solutionStates.${state}`))}
          value={narrowing.solution}
          onChange={(solution) => narrow({ solution })}
        />
      </FieldRow>
    </>
  );

  return (
    <>
      {sideBar ? lists : <TitleFilter {...filters} labelHidden />}
      <View className="flex-row flex-wrap items-center gap-2">
        {!sideBar && (
          <Chip
            icon="options-outline"
            trailingIcon={unfolded ? 'chevron-up' : 'chevron-down'}
            variant={count > 0 ? 'active' : 'plain'}
            label={count > 0 ? t('filters.active', { count }) : t('filters.title')}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
        <Chip
          icon="person-outline"
          label={t('editor:list.mine')}
          checked={!!ownerUid}
          onPress={() => narrow({ ownerUid: ownerUid ? undefined : uid })}
        />
        {isNarrowed(narrowing) && (
          <Button
            variant="link"
            label={t('editor:list.showAll')}
            onPress={clear}
            className="px-2"
          />
        )}
      </View>
      {!sideBar && unfolded && lists}
    </>
  );
}
