import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { type Filters, NO_FILTERS } from '@/core/listing/filters';

/** A chip for each filter in force; a tap takes it off. */
export function ActiveFilters({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange(filters: Filters): void;
}) {
  const { t } = useTranslation();
  const { complexities, minRelevance, answerKeyStatuses } = filters;

  const chip = (
    name: string,
    without: Partial<Filters>,
    short?: { icon: IconName; label: string },
  ) => (
    <Chip
      key={name}
      label={name}
      {...short}
      spoken={t('filters.remove', { name })}
      variant="tinted"
      trailingIcon="close"
      onPress={() => onChange({ ...filters, ...without })}
    />
  );

  return (
    <View className="flex-row flex-wrap gap-2">
      {complexities.map((value) =>
        chip(t(`school.complexity.${value}`), {
          complexities: complexities.filter((other) => other !== value),
        }),
      )}
      {minRelevance > NO_FILTERS.minRelevance &&
        chip(
          t('filters.atLeast', { value: minRelevance }),
          {
            minRelevance: NO_FILTERS.minRelevance,
          },
          { icon: 'star', label: `${minRelevance}+` },
        )}
      {answerKeyStatuses.map((value) =>
        chip(t(`school.answerKey.${value}`), {
          answerKeyStatuses: answerKeyStatuses.filter((other) => other !== value),
        }),
      )}
    </View>
  );
}
