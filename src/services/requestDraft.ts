import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { PURPOSES, TIMINGS } from '../domain/requestForm';
import { defineStoredValue } from './storedValue';

/** A later form is a new request, and must not overwrite the one with the draft's id. */
export const DRAFT_LIFETIME_MS = millisecondsInHour;

const rangeSchema = z.object({ min: z.string(), max: z.string() });

const draftSchema = z.object({
  id: z.string(),
  purpose: z.enum(PURPOSES).optional(),
  timing: z.enum(TIMINGS).optional(),
  budget: rangeSchema,
  size: rangeSchema,
  name: z.string(),
  phone: z.string(),
});

export type RequestDraft = z.infer<typeof draftSchema>;

const storedDraft = defineStoredValue(
  'pafta.requestDraft',
  1,
  z.object({ draft: draftSchema, savedAt: z.number() }).nullable(),
);

/** A draft is only a backup of the open form, so a storage failure counts as no draft. */
export async function readRequestDraft(): Promise<RequestDraft | null> {
  const stored = await storedDraft.read().catch(() => null);
  return stored && Date.now() - stored.savedAt < DRAFT_LIFETIME_MS ? stored.draft : null;
}

export function saveRequestDraft(draft: RequestDraft): void {
  storedDraft.write({ draft, savedAt: Date.now() }).catch(() => undefined);
}

export function deleteRequestDraft(): void {
  storedDraft.write(null).catch(() => undefined);
}
