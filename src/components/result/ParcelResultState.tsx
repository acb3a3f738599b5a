import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { LoadingState, StateMessage } from '../common/StateMessage';

/** What a parcel's screen shows while `query` has no data: loading, a read error or not found. */
export function ParcelResultState({ query }: { query: UseQueryResult<unknown> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.isPending) return <LoadingState />;
  if (query.isError) {
    return (
      <StateMessage icon="database-alert-outline" title={t('result.readFailed')}>
        <Button label={t('common.retry')} icon="refresh" onPress={() => void query.refetch()} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="map-marker-question-outline"
      title={t('query.notFound')}
      message={t('result.leftPlan')}
    >
      <Button label={t('common.back')} variant="outlined" onPress={() => navigation.goBack()} />
    </StateMessage>
  );
}
