import { DRAFT_LIFETIME_MS, readRequestDraft, saveRequestDraft } from './requestDraft';

const range = { min: '1', max: '' };
const draft = { id: 'request-1', budget: range, size: range, name: 'Ayşe', phone: '' };

afterEach(() => jest.useRealTimers());

test.each([
  [DRAFT_LIFETIME_MS - 1, draft],
  [DRAFT_LIFETIME_MS, null],
])('a draft is restored only within its lifetime (after %i ms)', async (ageMs, expected) => {
  jest.useFakeTimers();
  saveRequestDraft(draft);
  await jest.advanceTimersByTimeAsync(ageMs);

  expect(await readRequestDraft()).toEqual(expected);
});
