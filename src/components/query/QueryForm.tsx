import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { usePasteQuery } from '../../hooks/usePasteQuery';
import { useQuerySubmit } from '../../hooks/useQuerySubmit';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { NeighbourhoodField } from './NeighbourhoodField';
import { ParcelChoiceSheet } from './ParcelChoiceSheet';
import { ParcelNumberFields } from './ParcelNumberFields';
import { QueryFormNotice } from './QueryFormNotice';

export function QueryForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pasteQuery = usePasteQuery();
  const { submitQuery, choice, openOldParcel, dismissChoice } = useQuerySubmit();
  const hasButtonIcons = !useIsNarrowWindow();
  return (
    <View style={styles.form}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('query.title')}
        </AppText>
        <Button
          variant="text"
          icon="content-paste"
          label={t('query.paste.action')}
          accessibilityHint={t('query.paste.label')}
          onPress={() => void getStringAsync().then(pasteQuery, () => pasteQuery(''))}
        />
      </View>
      <NeighbourhoodField />
      <ParcelNumberFields onSubmit={submitQuery} />
      <QueryFormNotice />
      <View style={styles.buttons}>
        <Button
          label={t('query.submit')}
          icon={hasButtonIcons ? 'magnify' : undefined}
          onPress={submitQuery}
          style={styles.submitButton}
        />
        <Button
          label={t('query.pickFromMap')}
          icon={hasButtonIcons ? 'gesture-tap' : undefined}
          variant="outlined"
          onPress={() => navigation.navigate('PickFromMap')}
          style={styles.mapButton}
        />
      </View>
      {choice && (
        <ParcelChoiceSheet
          choice={choice}
          onChoose={(oldParcel) => void openOldParcel(oldParcel)}
          onClose={dismissChoice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.medium },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginBottom: -spacing.small,
  },
  title: { flex: 1, paddingVertical: spacing.small },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  submitButton: { flexGrow: 3 },
  mapButton: { flexGrow: 1 },
});
