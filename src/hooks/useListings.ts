import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiSchemas } from '../services/api/types';
import { useCallApi } from './useAuth';

export type Listing = ApiSchemas['ListingPublic'];
type ListingPages = InfiniteData<ApiSchemas['ListingPage']>;

export interface ListingFilters {
  neighbourhoodId?: string;
  zoningTypeId?: string;
  sort: ApiSchemas['ListingSort'];
}

/** The prefix of every listing query. */
export const LISTINGS_KEY = ['listings'];
const PAGES_KEY = [...LISTINGS_KEY, 'pages'];

const getListingKey = (listingId: number | undefined) => [...LISTINGS_KEY, listingId];
const joinPages = ({ pages }: ListingPages) => pages.flatMap((page) => page.items);

export function useListings(filters: ListingFilters): UseInfiniteQueryResult<Listing[]> {
  const callApi = useCallApi();
  return useInfiniteQuery({
    queryKey: [...PAGES_KEY, filters],
    queryFn: ({ pageParam: cursor }) =>
      callApi((client) => client.GET('/listings', { params: { query: { ...filters, cursor } } })),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
  });
}

/** Starts from the listing's row in a loaded list, so that it opens at once, offline too. */
export function useListing(listingId: number): UseQueryResult<Listing> {
  const callApi = useCallApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getListingKey(listingId),
    queryFn: () =>
      callApi((client) => client.GET('/listings/{listingId}', { params: { path: { listingId } } })),
    initialData: () =>
      queryClient
        .getQueriesData<ListingPages>({ queryKey: PAGES_KEY })
        .flatMap(([, pages]) => (pages ? joinPages(pages) : []))
        .find((listing) => listing.id === listingId),
  });
}

/** Returns the listing that an open detail screen has loaded. */
export function useLoadedListing(listingId: number | undefined): Listing | undefined {
  return useQueryClient().getQueryData(getListingKey(listingId));
}
