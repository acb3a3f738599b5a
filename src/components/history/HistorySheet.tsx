import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deleteRecord } from '../../domain/wallet/history';
import type { QueryRecord } from '../../domain/wallet/wallet';
import { useShowToast } from '../../hooks/useShowToast';
import { useAppStore } from '../../stores/storesContext';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { EmptyHistory } from './EmptyHistory';
import { HistoryRow } from './HistoryRow';

interface HistorySheetProps {
  records: QueryRecord[];
  onOpen: (oldParcelId: string) => void;
  onClose: () => void;
}

export function HistorySheet({ records, onOpen, onClose }: HistorySheetProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const updateWallet = useAppStore('wallet', (state) => state.update);

  function deleteEntry(oldParcelId: string): void {
    updateWallet((wallet, now) => deleteRecord(wallet, oldParcelId, now)).catch(() =>
      showToast({ message: t('common.saveFailed') }),
    );
  }

  return (
    <Sheet isTall title={t('wallet.history.title')} onClose={onClose}>
      {records.length === 0 ? (
        <EmptyHistory />
      ) : (
        <AppText tone="secondaryText">{t('wallet.history.hint')}</AppText>
      )}
      <View>
        {records.map((record) => (
          <HistoryRow key={record.id} record={record} onOpen={onOpen} onDelete={deleteEntry} />
        ))}
      </View>
    </Sheet>
  );
}
