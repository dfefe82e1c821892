import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { type Filters, NO_FILTERS } from '@/core/listing/filters';

export function NothingMatches({ setFilters }: { setFilters(filters: Filters): void }) {
  const { t } = useTranslation();
  const clear = { label: t('filters.clear'), onPress: () => setFilters(NO_FILTERS) };
  return <EmptyState icon="options-outline" title={t('filters.empty')} action={clear} />;
}
