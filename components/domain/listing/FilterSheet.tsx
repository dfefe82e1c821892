import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { optionsOf } from '@/components/ui/options';
import { Sheet } from '@/components/ui/Sheet';
import { type Filters, NO_FILTERS } from '@/core/listing/filters';
import { ANSWER_KEY_STATUSES, COMPLEXITIES } from '@/core/schemas/exercise';

import { RelevanceStars } from './RelevanceStars';

interface Props {
  open: boolean;
  filters: Filters;
  onChange(filters: Filters): void;
  /** How many exercises these filters let through; unknown while the list loads. */
  count: number | undefined;
  onApply(): void;
  onClose(): void;
}

export function FilterSheet({ open, filters, onChange, count, onApply, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      open={open}
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <View className="gap-1">
          <Button
            label={count === undefined ? t('filters.apply') : t('filters.show', { count })}
            onPress={onApply}
          />
          <Button variant="link" label={t('filters.clear')} onPress={() => onChange(NO_FILTERS)} />
        </View>
      }
    >
      <ChipGroup
        label={t('filters.complexity')}
        options={optionsOf(COMPLEXITIES, (value) => t(`school.complexity.${value}`))}
        values={filters.complexities}
        onChange={(complexities) => onChange({ ...filters, complexities })}
      />
      <RelevanceStars
        minimum={filters.minRelevance}
        onChange={(minRelevance) => onChange({ ...filters, minRelevance })}
      />
      <ChipGroup
        label={t('filters.answerKey')}
        options={optionsOf(ANSWER_KEY_STATUSES, (value) => t(`school.answerKey.${value}`))}
        values={filters.answerKeyStatuses}
        onChange={(answerKeyStatuses) => onChange({ ...filters, answerKeyStatuses })}
      />
    </Sheet>
  );
}
