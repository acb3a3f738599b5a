import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Listing } from '../../hooks/useListings';
import { useListingText } from '../../hooks/useListingText';
import { useOpenParcel } from '../../hooks/useOpenParcel';
import { useParcelName } from '../../hooks/useParcelName';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ColorChip } from '../common/ColorChip';
import { Divider } from '../common/Divider';
import { FactRow } from '../common/FactRow';
import { ListGroup, ListRow } from '../common/ListRow';
import { SampleDataTag } from '../common/SampleDataTag';
import { ListingDrawing } from './ListingDrawing';

const DRAWING_ASPECT_RATIO = 1.8;

function ParcelLink({ oldParcelId }: { oldParcelId: string }) {
  const { t } = useTranslation();
  const openParcel = useOpenParcel();
  return (
    <ListGroup>
      <ListRow
        icon="map-search-outline"
        title={t('listings.checkZoning')}
        subtitle={useParcelName(oldParcelId).fullName}
        onPress={() => openParcel({ oldParcelId, destination: 'Result', asksFirst: true })}
      />
    </ListGroup>
  );
}

export function ListingDetails({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { price, unitPrice, area, neighbourhood, zoning, legendColor } = useListingText(listing);
  const width = useWindowDimensions().width - 2 * spacing.page;
  return (
    <>
      <View>
        <ListingDrawing
          listing={listing}
          width={width}
          height={Math.round(width / DRAWING_ASPECT_RATIO)}
          label={t('listings.drawing')}
        />
        <SampleDataTag style={styles.sampleTag} />
      </View>
      <Card>
        <View style={styles.price}>
          <View style={styles.priceLabel}>
            <AppText variant="label">{t('listings.askingPrice')}</AppText>
            {listing.status === 'sold' && <Badge label={t('listings.sold')} tone="highlight" />}
          </View>
          <AppText variant="keyFigure">{price}</AppText>
          <AppText tone="secondaryText">
            {t('listings.perSquareMetre', { price: unitPrice })}
          </AppText>
        </View>
        <Divider />
        <FactRow label={t('common.neighbourhood')} value={neighbourhood} />
        <FactRow label={t('listings.area')} value={area} />
        <FactRow
          label={t('listings.zoning')}
          value={zoning}
          marker={legendColor !== undefined && <ColorChip color={legendColor} size={14} />}
        />
        <FactRow
          label={t('listings.published')}
          value={formatDate(new Date(listing.publishedAt))}
        />
      </Card>
      {listing.oldParcelId !== null && <ParcelLink oldParcelId={listing.oldParcelId} />}
      {listing.description.trim() !== '' && (
        <Card>
          <AppText variant="label">{t('listings.description')}</AppText>
          <AppText selectable tone="bodyText" style={styles.description}>
            {listing.description}
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sampleTag: { position: 'absolute', top: spacing.small, start: spacing.small, maxWidth: '94%' },
  price: { alignItems: 'flex-start', gap: 2 },
  priceLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  // The operator writes in one language, whichever the app is in.
  description: { writingDirection: 'auto' },
});
