import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  getSimilarRanges,
  type RequestFormInput,
  requestFormSchema,
  type RequestFormValues,
} from '../domain/requestForm';
import {
  deleteRequestDraft,
  readRequestDraft,
  type RequestDraft,
  saveRequestDraft,
} from '../services/requestDraft';
import { useFormatters } from './useFormatters';

/**
 * Creates the request form, with the budget and size of `listing` if there is one. Every edit is
 * stored until the form closes, so a draft remains only if the system has ended the app.
 */
export function useRequestForm(
  listing: Parameters<typeof getSimilarRanges>[0] | undefined,
): UseFormReturn<RequestFormInput, unknown, RequestFormValues> {
  const { formatInteger } = useFormatters();
  const [id] = useState(randomUUID);
  const ranges = listing && getSimilarRanges(listing);
  const formatRange = (range?: { min: number; max: number }) =>
    range ? { min: formatInteger(range.min), max: formatInteger(range.max) } : { min: '', max: '' };
  const form = useForm({
    resolver: zodResolver(requestFormSchema),
    mode: 'onTouched',
    defaultValues: {
      id,
      purpose: undefined,
      timing: undefined,
      budget: formatRange(ranges?.budget),
      size: formatRange(ranges?.size),
      name: '',
      phone: '',
    },
  });

  const restoreDraft = useEffectEvent((draft: RequestDraft | null) => {
    if (draft) form.reset(draft, { keepDefaultValues: true });
  });

  useEffect(() => {
    void readRequestDraft().then((draft) => restoreDraft(draft));
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => saveRequestDraft(values),
    });
    return () => {
      unsubscribe();
      deleteRequestDraft();
    };
  }, [form]);

  return form;
}
