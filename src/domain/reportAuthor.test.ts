import { EMPTY_AUTHOR, reportAuthorSchema } from './reportAuthor';

const parseAuthor = (fields) => reportAuthorSchema.safeParse({ ...EMPTY_AUTHOR, ...fields });

test.each([
  ['', ''],
  [' 0532 123 45 67 ', '0532 123 45 67'],
  ['+90 (532) 123-4567', '+90 (532) 123-4567'],
  ['(+49) 151 23456789', '(+49) 151 23456789'],
  ['0212 / 123 45 67', '0212 / 123 45 67'],
  ['٠٥٣٢١٢٣٤٥٦٧', '05321234567'],
])('accepts the phone number "%s"', (phone, expectedPhone) => {
  expect(parseAuthor({ phone }).data.phone).toBe(expectedPhone);
});

test.each(['0532', 'call me', '0532 123 45 67 0532 123 45 67'])(
  'rejects the phone number "%s"',
  (phone) => {
    expect(parseAuthor({ phone }).success).toBe(false);
  },
);

test('puts a pasted name on one line', () => {
  expect(parseAuthor({ firm: ' Örnek\n Emlak ' }).data.firm).toBe('Örnek Emlak');
});

test('rejects a name of more than 80 characters', () => {
  expect(parseAuthor({ name: 'a'.repeat(81) }).success).toBe(false);
});
