import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { optionsOf } from '@/components/ui/options';
import { RadioList } from '@/components/ui/RadioList';
import { COLUMN } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { countActiveFilters, type Filters } from '@/core/listing/filters';
import type { Sort } from '@/core/listing/sorts';

import { ActiveFilters } from './ActiveFilters';
import { FilterSheet } from './FilterSheet';

interface Props<Order> {
  filters: Filters;
  setFilters(filters: Filters): void;
  countWith(filters: Filters): number | undefined;
  sorts: readonly Order[];
  sort: Order;
  setSort(sort: NoInfer<Order>): void;
}

/** Filters and sort, which stay in sight above a list of exercises. */
export function ListControls<Order extends Sort | 'match'>(props: Props<Order>) {
  const { filters, setFilters, countWith, sorts, sort, setSort } = props;
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'filters' | 'sort'>();
  const [draft, setDraft] = useState(filters);
  const close = () => setSheet(undefined);
  const nameOf = (order: Sort | 'match') => t(`sorts.${order}`);
  const count = countActiveFilters(filters);

  return (
    <View className={`${COLUMN} gap-2 pb-2.5`}>
      <View className="flex-row gap-2">
        <View>
          <Chip
            icon="options-outline"
            label={count > 0 ? t('filters.active', { count }) : t('filters.title')}
            variant={count > 0 ? 'active' : 'plain'}
            onPress={() => {
              setDraft(filters);
              setSheet('filters');
            }}
          />
        </View>
        <Chip
          icon="swap-vertical"
          label={nameOf(sort)}
          spoken={t('sorts.chip', { name: nameOf(sort) })}
          onPress={() => setSheet('sort')}
        />
      </View>
      {count > 0 && <ActiveFilters filters={filters} onChange={setFilters} />}
      <FilterSheet
        open={sheet === 'filters'}
        filters={draft}
        onChange={setDraft}
        count={countWith(draft)}
        onClose={close}
        onApply={() => {
          setFilters(draft);
          close();
        }}
      />
      <Sheet open={sheet === 'sort'} title={t('sorts.title')} onClose={close}>
        <RadioList
          label={t('sorts.title')}
          options={optionsOf(sorts, nameOf)}
          value={sort}
          onChange={(chosen) => {
            setSort(chosen);
            close();
          }}
        />
      </Sheet>
    </View>
  );
}
