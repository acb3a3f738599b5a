import { useFormatters } from './useFormatters';
import type { Listing } from './useListings';
import { usePlan } from './usePlan';

export interface ListingText {
  price: string;
  unitPrice: string;
  area: string;
  neighbourhood: string;
  zoning: string;
  legendColor: string | undefined;
}

/** A listing may name ids that only a newer plan has. They show as they are. */
export function useListingText(listing: Listing): ListingText {
  const plan = usePlan();
  const { formatPrice, formatArea, formatName } = useFormatters();
  const neighbourhood = plan.findNeighbourhood(listing.neighbourhoodId);
  const zoningType = plan.findZoningType(listing.zoningTypeId);
  return {
    price: formatPrice(listing.priceTry),
    unitPrice: formatPrice(listing.priceTry / listing.areaM2),
    area: formatArea(listing.areaM2),
    neighbourhood: neighbourhood ? formatName(neighbourhood.names) : listing.neighbourhoodId,
    zoning: zoningType ? formatName(zoningType.names) : listing.zoningTypeId,
    legendColor: zoningType?.legendColor,
  };
}
