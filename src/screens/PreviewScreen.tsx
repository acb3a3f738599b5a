import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../components/common/Screen';
import { DisclaimerBanner } from '../components/result/DisclaimerBanner';
import { ParcelHeader } from '../components/result/ParcelHeader';
import { ParcelResultState } from '../components/result/ParcelResultState';
import { BlurredParcelList } from '../components/store/BlurredParcelList';
import { UnlockPanel } from '../components/store/UnlockPanel';
import { usePlanQuery } from '../hooks/usePlan';
import type { RootScreenProps } from '../navigation/routes';
import { findOldParcel } from '../services/planRepository';

/** A locked parcel. It reads only the old parcel, so no zoning value can reach its view tree. */
export function PreviewScreen({ route }: RootScreenProps<'Preview'>) {
  const { oldParcelId } = route.params;
  const query = usePlanQuery(['oldParcel', oldParcelId], (plan) =>
    findOldParcel(plan, oldParcelId),
  );
  return (
    <Screen surface="chrome">
      <ParcelHeader oldParcelId={oldParcelId} oldParcel={query.data} />
      <DisclaimerBanner />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {query.data ? (
          <>
            <BlurredParcelList />
            <UnlockPanel target={route.params} />
          </>
        ) : (
          <ParcelResultState query={query} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
