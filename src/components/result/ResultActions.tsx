import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenParcel } from '../../hooks/useOpenParcel';
import { spacing } from '../../theme/metrics';
import { BottomPanel } from '../common/Screen';
import { FollowAction } from '../follows/FollowAction';
import { ResultAction } from './ResultAction';

export function ResultActions({ oldParcelId }: { oldParcelId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openParcel = useOpenParcel();
  return (
    <BottomPanel>
      <View style={styles.strip}>
        <ResultAction
          icon="map-outline"
          label={t('result.actions.map')}
          onPress={() => navigation.navigate('Map', { oldParcelId })}
        />
        <ResultAction
          icon="cube-outline"
          label={t('result.actions.scene')}
          onPress={() => void openParcel({ oldParcelId, destination: 'Scene', asksFirst: true })}
        />
        <ResultAction
          icon="file-document-outline"
          label={t('result.actions.report')}
          onPress={() => navigation.navigate('Report', { oldParcelIds: [oldParcelId] })}
        />
        <ResultAction
          icon="share-variant-outline"
          label={t('result.actions.share')}
          onPress={() => navigation.navigate('ShareCard', { oldParcelId })}
        />
        <FollowAction oldParcelId={oldParcelId} />
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.tiny, marginHorizontal: -spacing.small },
});
