import { useState } from 'react';
import { Keyboard } from 'react-native';

import { createOldParcelId } from '../domain/parcelId';
import type { OldParcel, ParcelNumber } from '../domain/plan';
import { parseQuery } from '../domain/queryInput';
import { useServices } from '../platform/services';
import {
  findNewParcelOrigins,
  findOldParcel,
  type NewParcelOrigins,
} from '../services/planRepository';
import type { QueryFormState } from '../stores/queryFormStore';
import { useStores } from '../stores/storesContext';
import { useOpenParcel } from './useOpenParcel';
import { usePlan } from './usePlan';

/** A number that belongs to a new parcel, and perhaps to an old one too. */
export interface ParcelChoice {
  number: ParcelNumber;
  oldParcel: OldParcel | null;
  origins: NewParcelOrigins;
}

export function useQuerySubmit() {
  const plan = usePlan();
  const { haptics } = useServices();
  const { queryForm } = useStores();
  const openParcel = useOpenParcel();
  const [choice, setChoice] = useState<ParcelChoice | null>(null);

  function reportProblem(problem: Partial<Pick<QueryFormState, 'errors' | 'notice'>>): void {
    haptics.trigger('error');
    queryForm.setState({ errors: {}, notice: null, ...problem });
  }

  async function openOldParcel(oldParcel: OldParcel): Promise<void> {
    setChoice(null);
    queryForm.setState({ notice: null });
    await openParcel({ oldParcelId: oldParcel.id, destination: 'Result', asksFirst: false });
  }

  async function lookUpNumber(number: ParcelNumber): Promise<void> {
    const [oldParcel, origins] = await Promise.all([
      findOldParcel(plan, createOldParcelId(number)),
      findNewParcelOrigins(plan, number),
    ]);
    if (origins) setChoice({ number, oldParcel, origins });
    else if (oldParcel) await openOldParcel(oldParcel);
    else reportProblem({ notice: 'notFound' });
  }

  function submitQuery(): void {
    const input = queryForm.getState();
    // A plan update can remove the remembered neighbourhood.
    const neighbourhoodId = plan.findNeighbourhood(input.neighbourhoodId)?.id ?? null;
    const parsed = parseQuery({ ...input, neighbourhoodId });
    if ('errors' in parsed) {
      reportProblem({ errors: parsed.errors });
      return;
    }
    Keyboard.dismiss();
    lookUpNumber(parsed.number).catch(() => reportProblem({ notice: 'readFailed' }));
  }

  return { submitQuery, choice, openOldParcel, dismissChoice: () => setChoice(null) };
}
