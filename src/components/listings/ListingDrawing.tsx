import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createBoundsAround, fitBounds } from '../../domain/geometry';
import type { Listing } from '../../hooks/useListings';
import { usePlanQuery } from '../../hooks/usePlan';
import type { PlanPackage } from '../../services/planPackage';
import { findOldParcel } from '../../services/planRepository';
import { surfaces } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PlanDrawing } from '../common/PlanDrawing';

const PARCEL_FILL_RATIO = 0.6;

/** The scale of a neighbourhood's centre. A whole neighbourhood has too many shapes for a row. */
const APPROXIMATE_METRES_PER_POINT = 4;

interface ListingDrawingProps {
  listing: Listing;
  width: number;
  height: number;
  /** Without a label, the drawing is a row's decorative thumbnail. */
  label?: string;
}

async function findView(plan: PlanPackage, { listing, width, height }: ListingDrawingProps) {
  const parcel = listing.oldParcelId ? await findOldParcel(plan, listing.oldParcelId) : null;
  if (parcel) {
    const bounds = fitBounds(parcel.bounds, width / height, PARCEL_FILL_RATIO);
    return { bounds, oldGeometry: parcel.geometry };
  }
  const center = plan.findNeighbourhood(listing.neighbourhoodId)?.labelPosition;
  if (!center) return null;
  const scale = APPROXIMATE_METRES_PER_POINT;
  return { bounds: createBoundsAround(center, width * scale, height * scale) };
}

/** The plan around the listing's parcel or, without one, around its neighbourhood's centre. */
export function ListingDrawing(props: ListingDrawingProps) {
  const { listing, width, height, label } = props;
  const { t } = useTranslation();
  const { data: view } = usePlanQuery(
    ['listingView', listing.oldParcelId, listing.neighbourhoodId, width, height],
    (plan) => findView(plan, props),
  );
  const options = useMemo(
    () => ({ width, height, surface: 'chrome' as const, oldGeometry: view?.oldGeometry }),
    [width, height, view],
  );
  return (
    <View style={[styles.frame, { width, height }]}>
      {view && <PlanDrawing bounds={view.bounds} options={options} label={label} />}
      {view === null && <Icon name="map-outline" size={32} color={surfaces.chrome.secondaryText} />}
      {view && !view.oldGeometry && (
        <View style={styles.caption}>
          <AppText
            variant="caption"
            color={surfaces.chrome.text}
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(label ? 'listings.approximateLocation' : 'listings.approximate')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: surfaces.chrome.background,
  },
  caption: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    padding: spacing.tiny / 2,
    backgroundColor: surfaces.chrome.surface,
  },
});
