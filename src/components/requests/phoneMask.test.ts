import { parsePhoneNumber } from '../../domain/phoneInput';
import { maskPhoneNumber } from './phoneMask';

const TURKISH_NUMBERS = [
  '0532 123 45 67',
  '5321234567',
  '905321234567',
  '0090 532 123 45 67',
  '+90 (532) 123-4567',
  '+90 05321234567',
  '+90 (0) 532 123 45 67',
  '٠٥٣٢١٢٣٤٥٦٧',
  '\u202a+90 532 123 45 67\u202c',
];

const typeNumber = (text) =>
  [...text].reduce((shownText, character) => maskPhoneNumber(shownText + character), '');

test.each(TURKISH_NUMBERS)('parses %j', (text) => {
  expect(parsePhoneNumber(text)).toBe('+905321234567');
});

test.each(TURKISH_NUMBERS)('masks %j when it is pasted', (text) => {
  expect(maskPhoneNumber(text)).toBe('+90 532 123 45 67');
});

test.each(TURKISH_NUMBERS)('masks %j when it is typed key by key', (text) => {
  expect(typeNumber(text)).toBe('+90 532 123 45 67');
});

test.each(['+49 151 23456789', '0049 151 23456789', '+98 912 345 6789', '0532 123 45 678'])(
  'never turns %j into a valid number',
  (text) => {
    expect(maskPhoneNumber(text)).toBe(text);
    expect(parsePhoneNumber(typeNumber(text))).toBeNull();
  },
);

test('lets backspace empty the field', () => {
  const maskedNumber = '+90 532 123 45 67';

  const shownText = [...maskedNumber].reduce(
    (text) => maskPhoneNumber(text.slice(0, -1)),
    maskedNumber,
  );

  expect(shownText).toBe('');
});
