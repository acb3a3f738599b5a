import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { Listing } from '../../hooks/useListings';
import { useListingText } from '../../hooks/useListingText';
import { surfaces } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ColorChip } from '../common/ColorChip';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ListingDrawing } from './ListingDrawing';

const THUMBNAIL_SIZE = { width: 88, height: 96 };
const SKELETON_ROW_COUNT = 4;
const SKELETON_LINE_WIDTHS = ['60%', '80%', '50%', '40%'] as const;

export const ListingRow = memo(function ListingRow({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { price, unitPrice, area, neighbourhood, zoning, legendColor } = useListingText(listing);
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}>
      <Card style={styles.row}>
        <ListingDrawing listing={listing} {...THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <AppText
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.15}
          >
            {price}
          </AppText>
          <AppText weight="semibold">{`${neighbourhood} · ${area}`}</AppText>
          <View style={styles.zoning}>
            {legendColor !== undefined && <ColorChip color={legendColor} size={14} />}
            <AppText
              variant={isNarrow ? 'caption' : 'body'}
              tone="secondaryText"
              numberOfLines={2}
              android_hyphenationFrequency="normal"
              style={styles.zoningName}
            >
              {zoning}
            </AppText>
          </View>
          <AppText variant="caption" tone="secondaryText">
            {t('listings.perSquareMetre', { price: unitPrice })}
          </AppText>
        </View>
        {!isNarrow && <Icon name="chevron-right" tone="secondaryText" />}
      </Card>
    </Touchable>
  );
});

export function ListingSkeletons() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeletons}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.skeletonShape, THUMBNAIL_SIZE]} />
          <View style={styles.skeletonLines}>
            {SKELETON_LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.skeletonShape, { width }]} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 10 },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2, marginStart: spacing.medium },
  zoning: { flexDirection: 'row', alignItems: 'center', gap: 6, alignSelf: 'stretch' },
  zoningName: { flex: 1 },
  skeletons: { gap: spacing.medium },
  skeletonLines: { flex: 1, gap: 10, marginStart: spacing.medium },
  skeletonShape: {
    height: 14,
    borderRadius: radii.control,
    backgroundColor: surfaces.document.divider,
  },
});
