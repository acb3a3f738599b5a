import { createStore, type StoreApi } from 'zustand';

import { NO_BLOCK } from '../domain/parcelId';
import type { PasteFailure } from '../domain/pastedQuery';
import type { ParcelNumber } from '../domain/plan';
import type { QueryErrors, QueryInput } from '../domain/queryInput';

export type QueryNotice = 'notFound' | 'readFailed' | 'pasted' | PasteFailure;

export interface QueryFormState extends QueryInput {
  errors: QueryErrors;
  notice: QueryNotice | null;
  /** Applies `changes`, and clears the notice and the errors of the changed fields. */
  edit(changes: Partial<QueryInput>): void;
  fillFromParcel(number: ParcelNumber): void;
}

export function createQueryFormStore(): StoreApi<QueryFormState> {
  return createStore<QueryFormState>((set, get) => ({
    neighbourhoodId: null,
    blockText: '',
    parcelText: '',
    isBlockless: false,
    errors: {},
    notice: null,

    edit(changes) {
      const errors = { ...get().errors };
      if ('neighbourhoodId' in changes) delete errors.neighbourhood;
      if ('blockText' in changes || 'isBlockless' in changes) delete errors.block;
      if ('parcelText' in changes) delete errors.parcel;
      set({ ...changes, errors, notice: null });
    },

    fillFromParcel({ neighbourhoodId, block, parcel }) {
      const isBlockless = block === NO_BLOCK;
      const blockText = isBlockless ? '' : String(block);
      get().edit({ neighbourhoodId, blockText, parcelText: String(parcel), isBlockless });
    },
  }));
}
