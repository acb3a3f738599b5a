import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { SignInButton } from '../components/auth/SignInButton';
import { NeedsConnectionNotice, NeedsConnectionState } from '../components/common/ApiFailure';
import { Screen, ScreenScroll, useBottomClearance } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LoadingState, StateMessage } from '../components/common/StateMessage';
import { NewRequestButton } from '../components/requests/NewRequestButton';
import { RequestCard } from '../components/requests/RequestCard';
import { useAccountId } from '../hooks/useAuth';
import { useMyRequests } from '../hooks/useBuyerRequests';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../theme/metrics';

function RequestList() {
  const { t } = useTranslation();
  const { data: requests, isPending, isError, isFetching, refetch } = useMyRequests();
  const refreshProps = usePullToRefresh(refetch);
  const paddingBottom = useBottomClearance();
  const retryProps = { onRetry: () => refetch(), isRetrying: isFetching };

  function renderEmptyState() {
    if (isPending) return <LoadingState />;
    if (isError) return <NeedsConnectionState {...retryProps} />;
    return (
      <StateMessage
        icon="text-box-outline"
        title={t('requests.empty')}
        message={t('requests.invitation')}
      >
        <NewRequestButton />
      </StateMessage>
    );
  }

  return (
    <FlatList
      data={requests}
      renderItem={({ item }) => <RequestCard request={item} />}
      {...refreshProps}
      ListHeaderComponent={
        isError && requests?.length ? (
          <NeedsConnectionNotice hasOutdatedData {...retryProps} />
        ) : null
      }
      ListEmptyComponent={renderEmptyState()}
      contentContainerStyle={{
        flexGrow: 1,
        gap: spacing.medium,
        padding: spacing.page,
        paddingBottom,
      }}
    />
  );
}

export function MyRequestsScreen() {
  const { t } = useTranslation();
  const isSignedIn = useAccountId() !== null;
  return (
    <Screen surface="document">
      <ScreenHeader
        title={t('requests.mine')}
        hasBackButton
        trailing={<NewRequestButton isIconOnly />}
      />
      {isSignedIn ? (
        <RequestList />
      ) : (
        <ScreenScroll>
          <StateMessage icon="account-lock-outline" title={t('requests.signedOut')}>
            <SignInButton />
          </StateMessage>
        </ScreenScroll>
      )}
    </Screen>
  );
}
