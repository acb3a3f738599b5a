import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateMessage } from '../components/common/StateMessage';
import { SelectableParcelRow } from '../components/compare/SelectableParcelRow';
import { SelectionActions } from '../components/compare/SelectionActions';
import { ParcelResultState } from '../components/result/ParcelResultState';
import type { ParcelResult } from '../domain/parcelResult';
import { useParcelResults } from '../hooks/usePlan';
import { useUnlockedParcelIds } from '../hooks/useWallet';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme/metrics';

const MAX_SELECTED_COUNT = 50;

function ParcelSelection({ results }: { results: ParcelResult[] }) {
  const { t } = useTranslation();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const unlockedIds = results.map((result) => result.oldParcel.id);
  // A parcel drops out of the selection when its 24 hours end.
  const selectedIds = checkedIds.filter((id) => unlockedIds.includes(id));
  const hasSelection = selectedIds.length > 0;

  function toggleParcel(id: string): void {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    setCheckedIds(selectedIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  return (
    <>
      <FlatList
        data={results}
        keyExtractor={(result) => result.oldParcel.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <AppText tone="secondaryText">{t('compare.hint', { max: MAX_SELECTED_COUNT })}</AppText>
            <View style={styles.toolbar}>
              <AppText variant="label">
                {t('compare.selectedCount', { selectedCount: selectedIds.length })}
              </AppText>
              <Button
                variant="text"
                label={t(hasSelection ? 'compare.clear' : 'compare.selectAll')}
                onPress={() =>
                  setCheckedIds(hasSelection ? [] : unlockedIds.slice(0, MAX_SELECTED_COUNT))
                }
              />
            </View>
          </>
        }
        renderItem={({ item }) => {
          const isSelected = selectedIds.includes(item.oldParcel.id);
          return (
            <SelectableParcelRow
              result={item}
              isSelected={isSelected}
              isDisabled={!isSelected && selectedIds.length === MAX_SELECTED_COUNT}
              onToggle={() => toggleParcel(item.oldParcel.id)}
            />
          );
        }}
      />
      <SelectionActions oldParcelIds={selectedIds} />
    </>
  );
}

export function UnlockedParcelsScreen({ navigation }: RootScreenProps<'UnlockedParcels'>) {
  const { t } = useTranslation();
  const query = useParcelResults(useUnlockedParcelIds());
  return (
    <Screen surface="chrome">
      <ScreenHeader hasBackButton title={t('compare.title')} />
      {!query.data && <ParcelResultState query={query} />}
      {query.data?.length === 0 && (
        <StateMessage icon="lock-clock" title={t('compare.empty')} message={t('compare.emptyHint')}>
          <Button label={t('common.back')} variant="outlined" onPress={() => navigation.goBack()} />
        </StateMessage>
      )}
      {query.data && query.data.length > 0 && <ParcelSelection results={query.data} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.page, gap: spacing.small },
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
