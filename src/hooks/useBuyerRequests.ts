import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { RequestFormValues } from '../domain/requestForm';
import type { ApiSchemas } from '../services/api/types';
import { useAccountId, useCallApi } from './useAuth';
import { useShowToast } from './useShowToast';

export type BuyerRequest = ApiSchemas['BuyerRequestPublic'];

export function getRequestsKey(accountId: string | null): unknown[] {
  return ['requests', accountId];
}

export function useMyRequests(): UseQueryResult<BuyerRequest[]> {
  const accountId = useAccountId();
  const callApi = useCallApi();
  return useQuery({
    queryKey: getRequestsKey(accountId),
    queryFn: async () => (await callApi((client) => client.GET('/requests/mine'))).items,
    enabled: accountId !== null,
  });
}

export function useSendRequest(
  listingId: number | undefined,
): UseMutationResult<BuyerRequest, Error, RequestFormValues> {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const callApi = useCallApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn({ budget, size, ...fields }) {
      const body = {
        ...fields,
        listingId,
        budgetMinTry: budget.min,
        budgetMaxTry: budget.max,
        sizeMinM2: size.min,
        sizeMaxM2: size.max,
      };
      return callApi((client) => client.POST('/requests', { body }));
    },
    onSuccess(request) {
      queryClient.setQueryData<BuyerRequest[]>(getRequestsKey(accountId), (requests = []) => [
        request,
        ...requests.filter((other) => other.id !== request.id),
      ]);
      showToast({ message: t('requests.sent') });
    },
    // The cache must not keep a name and a phone number after the form closes.
    gcTime: 0,
  });
}
