import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';

import { NeedsConnectionNotice } from '../components/common/ApiFailure';
import { Screen, useBottomClearance } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ListingFilterBar } from '../components/listings/ListingFilterBar';
import { EmptyListings, ListingsFooter } from '../components/listings/ListingListStates';
import { ListingRow } from '../components/listings/ListingRow';
import { NewRequestButton } from '../components/requests/NewRequestButton';
import { CreditPill } from '../components/store/CreditPill';
import { type Listing, type ListingFilters, useListings } from '../hooks/useListings';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../theme/metrics';

// Each row reads the plan and draws a section, so few rows are mounted, in small batches.
const RENDER_LIMITS = { initialNumToRender: 6, maxToRenderPerBatch: 3, windowSize: 5 };

const renderRow: ListRenderItem<Listing> = ({ item }) => <ListingRow listing={item} />;

export function ListingsScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<ListingFilters>({ sort: 'newest' });
  const query = useListings(filters);
  const refreshProps = usePullToRefresh(query.refetch);
  const paddingBottom = useBottomClearance();
  const hasRows = Boolean(query.data?.length);
  const isFiltered = filters.neighbourhoodId !== undefined || filters.zoningTypeId !== undefined;

  return (
    <Screen surface="document">
      <ScreenHeader
        title={t('common.tabs.listings')}
        trailing={<NewRequestButton isIconOnly />}
        pill={<CreditPill />}
      />
      <ListingFilterBar filters={filters} onChange={setFilters} />
      <FlatList
        // A new key returns the list to its top.
        key={JSON.stringify(filters)}
        testID="listings"
        data={query.data}
        renderItem={renderRow}
        {...RENDER_LIMITS}
        {...refreshProps}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
        }}
        ListHeaderComponent={
          hasRows && query.isRefetchError ? (
            <NeedsConnectionNotice
              hasOutdatedData
              onRetry={() => query.refetch()}
              isRetrying={query.isFetching}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyListings
            query={query}
            onClearFilters={isFiltered ? () => setFilters({ sort: filters.sort }) : undefined}
          />
        }
        ListFooterComponent={hasRows ? <ListingsFooter query={query} /> : null}
        contentContainerStyle={{
          flexGrow: 1,
          gap: spacing.medium,
          paddingTop: spacing.tiny,
          paddingHorizontal: spacing.page,
          paddingBottom,
        }}
      />
    </Screen>
  );
}
