import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { ZoningCategory } from '../../domain/plan';
import { useFormatters } from '../../hooks/useFormatters';
import type { ListingFilters } from '../../hooks/useListings';
import { usePlan } from '../../hooks/usePlan';
import { spacing } from '../../theme/metrics';
import { FilterChip } from './FilterChip';

const SORTS = ['newest', 'price_asc', 'price_desc', 'area_asc', 'area_desc'] as const;

/** Uses that buyers look for. The zoning filter lists them before public land. */
const SALEABLE_CATEGORIES: ZoningCategory[] = [
  'residential',
  'mixed',
  'commercial',
  'tourism',
  'industrial',
];

interface ListingFilterBarProps {
  filters: ListingFilters;
  onChange: (filters: ListingFilters) => void;
}

export function ListingFilterBar({ filters, onChange }: ListingFilterBarProps) {
  const { t } = useTranslation();
  const { formatName, language } = useFormatters();
  const { neighbourhoods, zoningTypes } = usePlan();
  const zoningOptions = zoningTypes
    .map(({ id, names, legendColor, category }) => ({
      value: id,
      label: formatName(names),
      color: legendColor,
      rank: SALEABLE_CATEGORIES.includes(category) ? 0 : 1,
    }))
    .sort(
      (left, right) => left.rank - right.rank || left.label.localeCompare(right.label, language),
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        title={t('common.neighbourhood')}
        options={[
          { value: undefined, label: t('listings.allNeighbourhoods') },
          ...neighbourhoods.map(({ id, names }) => ({ value: id, label: formatName(names) })),
        ]}
        value={filters.neighbourhoodId}
        onChange={(neighbourhoodId) => onChange({ ...filters, neighbourhoodId })}
      />
      <FilterChip
        title={t('listings.zoning')}
        options={[{ value: undefined, label: t('listings.allZoningTypes') }, ...zoningOptions]}
        value={filters.zoningTypeId}
        onChange={(zoningTypeId) => onChange({ ...filters, zoningTypeId })}
      />
      <FilterChip
        title={t('listings.sort')}
        options={SORTS.map((sort) => ({ value: sort, label: t(`listings.sorts.${sort}`) }))}
        value={filters.sort}
        onChange={(sort) => onChange({ ...filters, sort })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  // The top padding clears the credit pill.
  chips: {
    gap: spacing.small,
    paddingHorizontal: spacing.page,
    paddingTop: 28,
    paddingBottom: spacing.small,
  },
});
