import { createStore, type StoreApi } from 'zustand';

import { EMPTY_AUTHOR, type ReportAuthor, reportAuthorSchema } from '../domain/reportAuthor';
import { defineStoredValue } from '../services/storedValue';

export const storedReportAuthor = defineStoredValue('pafta.reportAuthor', 1, reportAuthorSchema);

export interface ReportAuthorState {
  author: ReportAuthor;
  load(): Promise<void>;
  /** Rejects and changes nothing if the write fails. */
  save(author: ReportAuthor): Promise<void>;
}

export function createReportAuthorStore(): StoreApi<ReportAuthorState> {
  return createStore<ReportAuthorState>((set) => ({
    author: EMPTY_AUTHOR,
    async load() {
      set({ author: (await storedReportAuthor.read()) ?? EMPTY_AUTHOR });
    },
    async save(author) {
      await storedReportAuthor.write(author);
      set({ author });
    },
  }));
}
