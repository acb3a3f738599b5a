import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { splitBlockAndParcel } from '../../domain/queryInput';
import { usePasteQuery } from '../../hooks/usePasteQuery';
import { usePlan } from '../../hooks/usePlan';
import type { TabParams } from '../../navigation/routes';
import { useAppStore, useStores } from '../../stores/storesContext';
import { durations, spacing } from '../../theme/metrics';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';

/** Text with letters and at least this many characters is read as a pasted advert. */
const MIN_ADVERT_CHARACTER_COUNT = 12;

function useHasBlocklessParcels(): boolean {
  const neighbourhoodId = useAppStore('queryForm', (state) => state.neighbourhoodId);
  return usePlan().findNeighbourhood(neighbourhoodId)?.hasBlocklessParcels ?? false;
}

type InputRef = RefObject<TextInput | null>;

/** Empties both fields and focuses the first editable one when Result asks for a new query. */
function useNewQueryRequest(blockRef: InputRef, parcelRef: InputRef): void {
  const navigation = useNavigation<NavigationProp<TabParams, 'Home'>>();
  const isNewQuery = useRoute<RouteProp<TabParams, 'Home'>>().params?.isNewQuery;
  const { queryForm } = useStores();
  useEffect(() => {
    if (!isNewQuery) return;
    const { edit, isBlockless } = queryForm.getState();
    edit({ blockText: '', parcelText: '' });
    // An input cannot take the focus until its screen has slid back in.
    const timer = setTimeout(() => {
      navigation.setParams({ isNewQuery: false });
      (isBlockless ? parcelRef : blockRef).current?.focus();
    }, durations.screenTransition);
    return () => clearTimeout(timer);
  }, [isNewQuery, navigation, queryForm, blockRef, parcelRef]);
}

interface NumberFieldProps {
  ref: InputRef;
  name: 'block' | 'parcel';
  parcelRef: InputRef;
  onSubmit: () => void;
}

function NumberField({ ref, name, parcelRef, onSubmit }: NumberFieldProps) {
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
      ref={ref}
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
  const blockRef = useRef<TextInput>(null);
  const parcelRef = useRef<TextInput>(null);
  useNewQueryRequest(blockRef, parcelRef);
  return (
    <View>
      <View style={styles.row}>
        <NumberField
          ref={blockRef}
          name="block"
          parcelRef={parcelRef}
          onSubmit={() => parcelRef.current?.focus()}
        />
        <NumberField ref={parcelRef} name="parcel" parcelRef={parcelRef} onSubmit={onSubmit} />
      </View>
      <NoBlockSwitch />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  field: { flex: 1 },
});
