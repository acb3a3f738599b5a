import { useTranslation } from 'react-i18next';

import { NeedsConnectionNotice, NeedsConnectionState } from '../components/common/ApiFailure';
import { Button } from '../components/common/Button';
import { BottomPanel, Screen, ScreenScroll } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LoadingState, StateMessage } from '../components/common/StateMessage';
import { ListingDetails } from '../components/listings/ListingDetails';
import { NewRequestButton } from '../components/requests/NewRequestButton';
import { useListing } from '../hooks/useListings';
import type { RootScreenProps } from '../navigation/routes';
import { hasErrorCode } from '../services/api/errors';

export function ListingDetailScreen({ navigation, route }: RootScreenProps<'ListingDetail'>) {
  const { t } = useTranslation();
  const { listingId } = route.params;
  const { data: listing, error, isFetching, refetch } = useListing(listingId);
  const isWithdrawn = hasErrorCode(error, 'not_found');
  const retryProps = { onRetry: () => refetch(), isRetrying: isFetching };

  function renderContent() {
    if (isWithdrawn) {
      return (
        <StateMessage
          icon="tag-off-outline"
          title={t('listings.withdrawn')}
          message={t('requests.invitation')}
        >
          <NewRequestButton />
        </StateMessage>
      );
    }
    if (!listing) return error ? <NeedsConnectionState {...retryProps} /> : <LoadingState />;
    return (
      <>
        {error && <NeedsConnectionNotice hasOutdatedData {...retryProps} />}
        <ListingDetails listing={listing} />
      </>
    );
  }

  return (
    <Screen surface="document">
      <ScreenHeader title={t('listings.detailTitle')} hasBackButton />
      <ScreenScroll>{renderContent()}</ScreenScroll>
      {listing && !isWithdrawn && (
        <BottomPanel>
          <Button
            label={t('listings.requestSimilar')}
            icon="text-box-plus-outline"
            onPress={() => navigation.navigate('RequestForm', { listingId })}
          />
        </BottomPanel>
      )}
    </Screen>
  );
}
