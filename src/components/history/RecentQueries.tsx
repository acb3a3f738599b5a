import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listHistory } from '../../domain/wallet/history';
import { useOpenParcel } from '../../hooks/useOpenParcel';
import { useReviewRequest } from '../../hooks/useReviewRequest';
import { useUnlockedParcelIds, useWallet } from '../../hooks/useWallet';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyHistory } from './EmptyHistory';
import { HistoryRow } from './HistoryRow';
import { HistorySheet } from './HistorySheet';

const RECENT_QUERY_COUNT = 5;

/** The last queries on Home, with the way to the whole history and to the unlocked parcels. */
export function RecentQueries() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openParcel = useOpenParcel();
  const records = listHistory(useWallet().wallet);
  const hasUnlockedParcel = useUnlockedParcelIds().length > 0;
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  useReviewRequest();

  function reopenParcel(oldParcelId: string): void {
    setIsHistoryOpen(false);
    void openParcel({ oldParcelId, destination: 'Result', asksFirst: true });
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="label" style={styles.title}>
          {t('wallet.history.recent')}
        </AppText>
        {records.length > 0 && (
          <Button
            variant="text"
            label={t('wallet.history.all')}
            accessibilityHint={t('wallet.history.title')}
            onPress={() => setIsHistoryOpen(true)}
            style={styles.allButton}
          />
        )}
      </View>
      {records.length === 0 && <EmptyHistory />}
      {records.slice(0, RECENT_QUERY_COUNT).map((record) => (
        <HistoryRow key={record.id} record={record} onOpen={reopenParcel} />
      ))}
      {hasUnlockedParcel && (
        <Button
          variant="outlined"
          icon="compare-horizontal"
          label={t('compare.title')}
          onPress={() => navigation.navigate('UnlockedParcels')}
          style={styles.compareButton}
        />
      )}
      {isHistoryOpen && (
        <HistorySheet
          records={records}
          onOpen={reopenParcel}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  allButton: { justifyContent: 'flex-end' },
  compareButton: { marginTop: spacing.small },
});
