import type { ReactNode } from 'react';

import { useUnfinishedOrders } from '../../../hooks/useOrders';
import { useLocale } from '../../../i18n/useLocale';
import { FilterChip } from '../../ui/FilterChip';
import { FilterRow } from '../../ui/FilterRow';
import { activeFilters, passing } from './active-filters';
import type { ActiveFilter } from './active-filters';

interface ActiveFiltersProps {
  value: ActiveFilter;
  onChange: (filter: ActiveFilter) => void;
}

export function ActiveFilters({ value, onChange }: ActiveFiltersProps): ReactNode {
  const { t } = useLocale();
  const orders = useUnfinishedOrders('active').items ?? [];
  if (orders.length === 0 && value === 'all') return null;

  function labelOf(filter: ActiveFilter): string {
    const name = t(`orders.filters.${filter}`);
    return filter === 'all' ? name : `${name} ${passing(orders, filter).length}`;
  }

  return (
    <FilterRow>
      {activeFilters.map((filter) => (
        <FilterChip
          key={filter}
          label={labelOf(filter)}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </FilterRow>
  );
}
