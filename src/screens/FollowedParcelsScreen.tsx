import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { PlanUpdateStatus } from '../components/account/PlanUpdateStatus';
import { Button } from '../components/common/Button';
import { Screen, useBottomClearance } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateMessage } from '../components/common/StateMessage';
import { AlertsOffNotice } from '../components/follows/AlertsOffNotice';
import { FollowRow } from '../components/follows/FollowRow';
import { FollowSyncNote } from '../components/follows/FollowSyncNote';
import { type Follow, hasLeftPlan, hasUnseenChange } from '../domain/follows/follow';
import { useFollowActions } from '../hooks/useFollows';
import { useOpenAlert } from '../hooks/useOpenAlert';
import { useOpenParcel } from '../hooks/useOpenParcel';
import type { RootScreenProps } from '../navigation/routes';
import { useAppStore } from '../stores/storesContext';
import { spacing } from '../theme/metrics';

export function FollowedParcelsScreen({ navigation }: RootScreenProps<'FollowedParcels'>) {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const follows = useAppStore('follows', (state) => state.list.follows);
  const { unfollowParcel } = useFollowActions();
  const openAlert = useOpenAlert();
  const openParcel = useOpenParcel();
  const sortedFollows = [...follows].sort(
    (first, second) => Number(hasUnseenChange(second)) - Number(hasUnseenChange(first)),
  );

  // An unseen change opens like its alert, so that it is free with alerts switched off too.
  function openFollow(follow: Follow): void {
    const { oldParcelId, change, snapshot } = follow;
    if (hasUnseenChange(follow) || hasLeftPlan(follow)) {
      void openAlert({ oldParcelId, planVersion: change?.planVersion ?? snapshot.plan.version });
    } else {
      void openParcel({ oldParcelId, destination: 'Result', asksFirst: true });
    }
  }

  return (
    <Screen surface="document">
      <ScreenHeader hasBackButton title={t('follows.title')} />
      <FlatList
        data={sortedFollows}
        keyExtractor={(follow) => follow.oldParcelId}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={
          <View style={styles.notices}>
            <PlanUpdateStatus />
            <AlertsOffNotice />
          </View>
        }
        renderItem={({ item }) => (
          <FollowRow follow={item} onOpen={openFollow} onUnfollow={unfollowParcel} />
        )}
        ListEmptyComponent={
          <StateMessage
            icon="bell-plus-outline"
            title={t('follows.empty')}
            message={t('follows.emptyHint')}
          >
            <Button
              icon="magnify"
              label={t('follows.lookUp')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
            />
          </StateMessage>
        }
        ListFooterComponent={follows.length > 0 ? <FollowSyncNote /> : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: spacing.page, paddingTop: spacing.small, gap: spacing.small },
  notices: { gap: spacing.small },
});
