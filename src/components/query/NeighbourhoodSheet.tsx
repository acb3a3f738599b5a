import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { searchNeighbourhoods } from '../../domain/neighbourhoodSearch';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlan } from '../../hooks/usePlan';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { StateMessage } from '../common/StateMessage';
import { TextField } from '../common/TextField';

interface NeighbourhoodSheetProps {
  selectedId: string | null;
  onSelect: (neighbourhoodId: string) => void;
  onClose: () => void;
}

function NeighbourhoodSearch({ selectedId, onSelect }: Omit<NeighbourhoodSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const matches = searchNeighbourhoods(usePlan().neighbourhoods, searchText);
  const selectOnlyMatch = () => {
    if (matches[0] && matches.length === 1) onSelect(matches[0].id);
  };
  return (
    <>
      <TextField
        label={t('query.searchNeighbourhoods')}
        value={searchText}
        onChangeText={setSearchText}
        onSubmitEditing={selectOnlyMatch}
        maxLength={100}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <View role="radiogroup">
        {matches.map(({ id, names }) => (
          <OptionRow
            key={id}
            label={formatName(names)}
            // The deed has the Turkish name.
            detail={formatName(names) === names.tr ? undefined : names.tr}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <StateMessage
          icon="map-marker-question-outline"
          title={t('query.noNeighbourhood')}
          message={t('query.noNeighbourhoodHint')}
        />
      )}
    </>
  );
}

export function NeighbourhoodSheet({ onClose, ...searchProps }: NeighbourhoodSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isTall title={t('query.chooseNeighbourhood')} onClose={onClose}>
      <NeighbourhoodSearch {...searchProps} />
    </Sheet>
  );
}
