import {
  keepPreviousData,
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ParcelResult } from '../domain/parcelResult';
import type { PlanPackage } from '../services/planPackage';
import { findParcelResult, findParcelResults } from '../services/planRepository';
import { useAppStore } from '../stores/storesContext';

/** Returns the open plan. The navigator is rendered only while there is one. */
export function usePlan(): PlanPackage {
  const plan = useAppStore('plan', (state) => state.plan);
  if (!plan) throw new Error('usePlan was called while no plan package is open');
  return plan;
}

function createPlanQuery<Data>(
  plan: PlanPackage,
  key: unknown[],
  read: (plan: PlanPackage) => Promise<Data>,
) {
  return queryOptions({
    queryKey: ['plan', plan.meta.version, plan.meta.checksum, ...key],
    queryFn: () => read(plan),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    structuralSharing: false,
    gcTime: 60_000,
  });
}

/** Fetch this before opening Result, so that its first frame has the data. */
export function createParcelResultQuery(plan: PlanPackage, oldParcelId: string) {
  return createPlanQuery(plan, ['parcelResult', oldParcelId], () =>
    findParcelResult(plan, oldParcelId),
  );
}

interface PlanQueryOptions {
  enabled?: boolean;
  /** Keeps the data of the previous key on screen until the new data is read. */
  keepsPreviousData?: boolean;
}

/** Reads from the plan package, and again when another plan version is applied. */
export function usePlanQuery<Data>(
  key: unknown[],
  read: (plan: PlanPackage) => Promise<Data>,
  { enabled, keepsPreviousData }: PlanQueryOptions = {},
): UseQueryResult<Data> {
  return useQuery({
    ...createPlanQuery(usePlan(), key, read),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** `data` is null if the plan does not contain the parcel. */
export function useParcelResult(oldParcelId: string): UseQueryResult<ParcelResult | null> {
  return useQuery(createParcelResultQuery(usePlan(), oldParcelId));
}

export function useParcelResults(oldParcelIds: string[]): UseQueryResult<ParcelResult[]> {
  return usePlanQuery(
    ['parcelResults', oldParcelIds],
    (plan) => findParcelResults(plan, oldParcelIds),
    { keepsPreviousData: true },
  );
}
