import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Listing } from '../../hooks/useListings';
import { NeedsConnectionNotice, NeedsConnectionState } from '../common/ApiFailure';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { StateMessage } from '../common/StateMessage';
import { NewRequestButton } from '../requests/NewRequestButton';
import { ListingSkeletons } from './ListingRow';

interface ListStateProps {
  query: UseInfiniteQueryResult<Listing[]>;
}

/** Fills a list without rows. `onClearFilters` is given while a filter is set. */
export function EmptyListings(props: ListStateProps & { onClearFilters?: () => void }) {
  const { query, onClearFilters } = props;
  const { t } = useTranslation();
  // A retry makes a query without data pending again.
  if (query.isError || (query.isPending && query.errorUpdateCount > 0)) {
    return <NeedsConnectionState onRetry={() => query.refetch()} isRetrying={query.isFetching} />;
  }
  if (query.isPending) return <ListingSkeletons />;
  return (
    <StateMessage
      icon={onClearFilters ? 'filter-off-outline' : 'tag-multiple-outline'}
      title={t(onClearFilters ? 'listings.noMatch' : 'listings.empty')}
      message={t('requests.invitation')}
    >
      <NewRequestButton />
      {onClearFilters && (
        <Button label={t('listings.clearFilters')} variant="text" onPress={onClearFilters} />
      )}
    </StateMessage>
  );
}

/** Follows the last row: the next page, its failure, or the invitation to send a request. */
export function ListingsFooter({ query }: ListStateProps) {
  const { t } = useTranslation();
  const { isFetchingNextPage, fetchNextPage } = query;
  if (query.isFetchNextPageError) {
    return (
      <NeedsConnectionNotice onRetry={() => fetchNextPage()} isRetrying={isFetchingNextPage} />
    );
  }
  if (query.hasNextPage) {
    return (
      <Button
        label={t('listings.showMore')}
        variant="text"
        isBusy={isFetchingNextPage}
        onPress={() => fetchNextPage()}
      />
    );
  }
  return (
    <Card isEmphasized>
      <AppText variant="cardTitle">{t('listings.notFinding')}</AppText>
      <AppText tone="bodyText">{t('requests.invitation')}</AppText>
      <NewRequestButton />
    </Card>
  );
}
