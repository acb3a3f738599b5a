import { type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { splitBlockAndParcel } from '../../domain/queryInput';
import { usePasteQuery } from '../../hooks/usePasteQuery';
import { usePlan } from '../../hooks/usePlan';
import { useAppStore } from '../../stores/storesContext';
import { spacing } from '../../theme/metrics';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';

/** Text with letters and at least this many characters is read as a pasted advert. */
const MIN_ADVERT_CHARACTER_COUNT = 12;

function useHasBlocklessParcels(): boolean {
  const neighbourhoodId = useAppStore('queryForm', (state) => state.neighbourhoodId);
  return usePlan().findNeighbourhood(neighbourhoodId)?.hasBlocklessParcels ?? false;
}

interface NumberFieldProps {
  name: 'block' | 'parcel';
  parcelRef: RefObject<TextInput | null>;
  onSubmit: () => void;
}

function NumberField({ name, parcelRef, onSubmit }: NumberFieldProps) {
  const { t } = useTranslation();
  const isBlock = name === 'block';
  const text = useAppStore('queryForm', (state) => state[`${name}Text`]);
  const error = useAppStore('queryForm', (state) => state.errors[name]);
  const isDisabled = useAppStore('queryForm', (state) => isBlock && state.isBlockless);
  const edit = useAppStore('queryForm', (state) => state.edit);
  const pasteQuery = usePasteQuery();
  const offersNoBlock = useHasBlocklessParcels() && isBlock && error === 'zero';

  function changeText(nextText: string): void {
    const bothTexts = splitBlockAndParcel(nextText);
    if (bothTexts) {
      edit({ ...bothTexts, isBlockless: false });
      // Someone who types "142/73" must not append the 3 to the block.
      parcelRef.current?.focus();
    } else if (nextText.length >= MIN_ADVERT_CHARACTER_COUNT && /[a-z]/i.test(nextText)) {
      pasteQuery(nextText);
    } else {
      edit({ [`${name}Text`]: nextText });
    }
  }

  return (
    <TextField
      ref={isBlock ? undefined : parcelRef}
      label={t(`common.${name}`)}
      error={error && t(`query.errors.${offersNoBlock ? 'zeroBlock' : error}`)}
      value={isDisabled ? t('common.noBlock') : text}
      readOnly={isDisabled}
      onChangeText={changeText}
      onSubmitEditing={onSubmit}
      inputMode="numeric"
      enterKeyHint={isBlock ? 'next' : 'search'}
      submitBehavior="submit"
      style={styles.field}
    />
  );
}

function NoBlockSwitch() {
  const { t } = useTranslation();
  const isBlockless = useAppStore('queryForm', (state) => state.isBlockless);
  const edit = useAppStore('queryForm', (state) => state.edit);
  if (!useHasBlocklessParcels()) return null;
  return (
    <SwitchRow
      title={t('common.noBlock')}
      subtitle={t('query.noBlockHint')}
      isOn={isBlockless}
      onChange={(isOn) => edit({ isBlockless: isOn })}
    />
  );
}

export function ParcelNumberFields({ onSubmit }: { onSubmit: () => void }) {
  const parcelRef = useRef<TextInput>(null);
  return (
    <View>
      <View style={styles.row}>
        <NumberField
          name="block"
          parcelRef={parcelRef}
          onSubmit={() => parcelRef.current?.focus()}
        />
        <NumberField name="parcel" parcelRef={parcelRef} onSubmit={onSubmit} />
      </View>
      <NoBlockSwitch />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  field: { flex: 1 },
});
