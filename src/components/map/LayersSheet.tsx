import { StyleSheet, View } from 'react-native';

import { NEARBY_RADIUS_M } from '../../domain/map/camera';
import { type MapLayers, ZONING_OPACITIES } from '../../domain/map/layers';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Divider } from '../common/Divider';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

interface LayersSheetProps {
  layers: MapLayers;
  onChange(changes: Partial<MapLayers>): void;
  onClose(): void;
}

export function LayersSheet({ layers, onChange, onClose }: LayersSheetProps) {
  const { t, formatDistance, formatPercent } = useFormatters();
  return (
    <Sheet title={t('map.layers.title')} onClose={onClose}>
      <View>
        <SwitchRow
          icon="format-color-fill"
          title={t('map.layers.zoning')}
          subtitle={t('map.layers.zoningHint')}
          isOn={layers.showsZoning}
          onChange={(showsZoning) => onChange({ showsZoning })}
        />
        <Divider />
        <SwitchRow
          icon="road-variant"
          title={t('result.remainders.road')}
          subtitle={t('map.layers.roadsHint')}
          isOn={layers.showsRoads}
          onChange={(showsRoads) => onChange({ showsRoads })}
        />
        <Divider />
        <SwitchRow
          icon="map-outline"
          title={t('map.layers.fullPlan')}
          subtitle={t('map.layers.fullPlanHint', { distance: formatDistance(NEARBY_RADIUS_M) })}
          isOn={layers.showsFullPlan}
          onChange={(showsFullPlan) => onChange({ showsFullPlan })}
        />
      </View>
      <AppText variant="label">{t('map.layers.opacity')}</AppText>
      <View role="radiogroup" aria-label={t('map.layers.opacity')} style={styles.opacities}>
        {ZONING_OPACITIES.map((zoningOpacity) => (
          <Chip
            key={zoningOpacity}
            label={formatPercent(zoningOpacity * 100)}
            isSelected={zoningOpacity === layers.zoningOpacity}
            disabled={!layers.showsZoning}
            onPress={() => onChange({ zoningOpacity })}
            style={styles.opacity}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  opacities: { flexDirection: 'row', gap: spacing.small },
  opacity: { flex: 1, paddingHorizontal: 0 },
});
