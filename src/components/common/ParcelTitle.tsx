import { StyleSheet, View } from 'react-native';

import { useParcelName } from '../../hooks/useParcelName';
import { AppText } from './AppText';

/** The first line of a parcel's row: block/parcel in bold, then the neighbourhood. */
export function ParcelTitle({ oldParcelId }: { oldParcelId: string }) {
  const { number, neighbourhood } = useParcelName(oldParcelId);
  return (
    <View style={styles.title}>
      <AppText variant="cardTitle">{number}</AppText>
      <AppText tone="bodyText">{neighbourhood}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
