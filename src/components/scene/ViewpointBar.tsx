import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Viewpoint } from '../../domain/scene/viewpoints';
import { useFormatters } from '../../hooks/useFormatters';
import { formatViewpoint } from '../../i18n/sceneText';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FACILITY_ICONS } from '../result/facilityIcons';
import { floatingStyles } from './floatingStyles';

/** Leaves part of the neighbouring button in view. */
const SCROLL_MARGIN = 40;

const VIEWPOINT_ICONS: Record<Viewpoint['kind'], IconName> = {
  ...FACILITY_ICONS,
  parcel: 'cube-outline',
  oldParcel: 'vector-square',
  canal: 'ferry',
  bridge: 'bridge',
};

interface ViewpointBarProps {
  viewpoints: Viewpoint[];
  selectedId: string;
  onSelect: (id: string) => void;
}

/** A scrolling row of viewpoints, and a button that tours them in order. */
export function ViewpointBar({ viewpoints, selectedId, onSelect }: ViewpointBarProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const buttonOffsetsRef = useRef(new Map<string, number>());
  const selectedIndex = viewpoints.findIndex(({ id }) => id === selectedId);
  const nextId = viewpoints[(selectedIndex + 1) % viewpoints.length]?.id ?? selectedId;

  useEffect(() => {
    const offset = buttonOffsetsRef.current.get(selectedId);
    if (offset !== undefined) scrollRef.current?.scrollTo({ x: offset - SCROLL_MARGIN });
  }, [selectedId]);

  const renderButton = (viewpoint: Viewpoint) => {
    const label = formatViewpoint(formatters, viewpoint);
    return (
      <Touchable
        key={viewpoint.id}
        onLayout={({ nativeEvent }) =>
          buttonOffsetsRef.current.set(viewpoint.id, nativeEvent.layout.x)
        }
        role="radio"
        aria-label={label}
        aria-checked={viewpoint.id === selectedId}
        onPress={() => onSelect(viewpoint.id)}
        style={[styles.button, viewpoint.id === selectedId && styles.selected]}
      >
        <Icon name={VIEWPOINT_ICONS[viewpoint.kind]} />
        <AppText weight="semibold">{label}</AppText>
      </Touchable>
    );
  };

  return (
    <View style={[floatingStyles.capsule, styles.bar]}>
      <ScrollView
        ref={scrollRef}
        role="radiogroup"
        aria-label={t('scene.viewpoints')}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {viewpoints.map(renderButton)}
      </ScrollView>
      {viewpoints.length > 1 && (
        <Touchable
          aria-label={t('scene.nextViewpoint')}
          onPress={() => onSelect(nextId)}
          style={floatingStyles.nextButton}
        >
          <Icon name="chevron-right" size={22} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', overflow: 'hidden', borderColor: colors.rule },
  row: { padding: spacing.tiny },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.capsule,
  },
  selected: { backgroundColor: colors.primary },
});
