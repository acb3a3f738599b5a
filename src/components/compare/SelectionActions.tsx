import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useExportCsv } from '../../hooks/useExportCsv';
import { spacing } from '../../theme/metrics';
import { BottomPanel } from '../common/Screen';
import { ResultAction } from '../result/ResultAction';

const MIN_COMPARED_COUNT = 2;
const MAX_COMPARED_COUNT = 3;

export function SelectionActions({ oldParcelIds }: { oldParcelIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportCsv = useExportCsv();
  const selectedCount = oldParcelIds.length;
  return (
    <BottomPanel>
      <View style={styles.strip}>
        <ResultAction
          icon="compare-horizontal"
          label={t('compare.action')}
          disabled={selectedCount < MIN_COMPARED_COUNT || selectedCount > MAX_COMPARED_COUNT}
          onPress={() => navigation.navigate('Compare', { oldParcelIds })}
        />
        <ResultAction
          icon="file-document-multiple-outline"
          label={t('result.actions.report')}
          disabled={selectedCount === 0}
          onPress={() => navigation.navigate('Report', { oldParcelIds })}
        />
        <ResultAction
          icon="file-table-outline"
          label={t('compare.csv')}
          disabled={selectedCount === 0}
          onPress={() => void exportCsv(oldParcelIds)}
        />
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', gap: spacing.tiny } });
