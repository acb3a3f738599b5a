import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  getSimilarRanges,
  type RequestFormInput,
  requestFormSchema,
  type RequestFormValues,
} from '../domain/requestForm';
import { useFormatters } from './useFormatters';

/** Creates the request form, with the budget and size of `listing` if there is one. */
export function useRequestForm(
  listing: Parameters<typeof getSimilarRanges>[0] | undefined,
): UseFormReturn<RequestFormInput, unknown, RequestFormValues> {
  const { formatInteger } = useFormatters();
  const ranges = listing && getSimilarRanges(listing);
  const formatRange = (range?: { min: number; max: number }) =>
    range ? { min: formatInteger(range.min), max: formatInteger(range.max) } : { min: '', max: '' };
  return useForm({
    resolver: zodResolver(requestFormSchema),
    mode: 'onTouched',
    defaultValues: {
      purpose: undefined,
      timing: undefined,
      budget: formatRange(ranges?.budget),
      size: formatRange(ranges?.size),
      name: '',
      phone: '',
    },
  });
}
