import { getSimilarRanges, requestFormSchema } from './requestForm';

const VALID_INPUT = {
  id: 'request-1',
  purpose: 'invest',
  timing: 'now',
  budget: { min: '₺1.500.000', max: '2 000 000' },
  size: { min: '0', max: '١٤٢' },
  name: '  Ayşe\nYılmaz ',
  phone: '0532 123 45 67',
};

function listProblems(changes) {
  const { error } = requestFormSchema.safeParse({ ...VALID_INPUT, ...changes });
  return error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

test('converts the typed text to the values of the API', () => {
  expect(requestFormSchema.parse(VALID_INPUT)).toEqual({
    id: 'request-1',
    purpose: 'invest',
    timing: 'now',
    budget: { min: 1_500_000, max: 2_000_000 },
    size: { min: 0, max: 142 },
    name: 'Ayşe Yılmaz',
    phone: '+905321234567',
  });
});

test.each([
  [{ purpose: undefined }, 'purpose: choiceMissing'],
  [{ timing: undefined }, 'timing: choiceMissing'],
  [{ budget: { min: ' ', max: '5' } }, 'budget.min: amountMissing'],
  [{ budget: { min: '5', max: '' } }, 'budget.max: amountMissing'],
  [{ budget: { min: '1,5', max: '5' } }, 'budget.min: amountUnclear'],
  [{ budget: { min: '1', max: '9'.repeat(20) } }, 'budget.max: amountTooLarge'],
  [{ budget: { min: '0', max: '0' } }, 'budget.max: maximumZero'],
  [{ budget: { min: '1.000', max: '999' } }, 'budget.max: rangeReversed'],
  [{ size: { min: '2', max: '1' } }, 'size.max: rangeReversed'],
  [{ size: { min: '1', max: '100000001' } }, 'size.max: amountTooLarge'],
  [{ name: ' ' }, 'name: nameMissing'],
  [{ name: 'a'.repeat(121) }, 'name: nameTooLong'],
  [{ phone: '' }, 'phone: phoneInvalid'],
  [{ phone: '0532 123 45' }, 'phone: phoneInvalid'],
  [{ phone: '+49 151 23456789' }, 'phone: phoneForeign'],
])('rejects %j with %s', (changes, expected) => {
  expect(listProblems(changes)).toEqual([expected]);
});

test('accepts a minimum that equals the maximum', () => {
  expect(listProblems({ size: { min: '500', max: '500' } })).toEqual([]);
});

test('reports a reversed range while other fields are still invalid', () => {
  const problems = listProblems({ name: '', budget: { min: '2', max: '1' } });

  expect(problems).toContain('budget.max: rangeReversed');
});

test('keeps markup and formulas in a name as text', () => {
  const name = `=1+1 <b>&"'`;

  expect(requestFormSchema.parse({ ...VALID_INPUT, name }).name).toBe(name);
});

test('suggests round ranges of a fifth around a listing', () => {
  expect(getSimilarRanges({ priceTry: 8_400_000, areaM2: 1234.5 })).toEqual({
    budget: { min: 6_700_000, max: 10_000_000 },
    size: { min: 990, max: 1500 },
  });
});
