import { compareVersionNames, supersedesPlan } from './planVersion';

const PLAN = { version: '2027.1.9', publishedAt: '2027-01-10', isSample: false };

test.each([
  ['2027.1.10', '2027.1.9'],
  ['2027.1.1', '2027.1'],
  ['2027.1b', '2027.1a'],
  ['rev-10', 'rev-2'],
])('%s follows %s', (later, earlier) => {
  expect(compareVersionNames(later, earlier)).toBeGreaterThan(0);
  expect(compareVersionNames(earlier, later)).toBeLessThan(0);
});

test('a plan does not supersede itself', () => {
  expect(supersedesPlan(PLAN, PLAN)).toBe(false);
});

test('the date decides before the version name', () => {
  const laterPlan = { ...PLAN, version: '1', publishedAt: '2027-02-01' };

  expect(supersedesPlan(laterPlan, PLAN)).toBe(true);
  expect(supersedesPlan(PLAN, laterPlan)).toBe(false);
});

test('the version name decides on the same date', () => {
  expect(supersedesPlan({ ...PLAN, version: '2027.1.10' }, PLAN)).toBe(true);
});

test('an official plan supersedes a later sample', () => {
  const sample = { ...PLAN, publishedAt: '2030-01-01', isSample: true };

  expect(supersedesPlan(PLAN, sample)).toBe(true);
  expect(supersedesPlan(sample, PLAN)).toBe(false);
});
