import { parseEmail, readCode } from './signInInput';

test.each([
  [' User@Example.com ', 'user@example.com'],
  ['İLKER@example.com', 'ilker@example.com'],
  ['\u200fuser+land@example.com.tr\n', 'user+land@example.com.tr'],
])('reads the address %j as %j', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

test.each(['', 'user', 'user@example', 'user @example.com', `${'a'.repeat(250)}@example.com`])(
  'rejects the address %j',
  (text) => {
    expect(parseEmail(text)).toBeNull();
  },
);

test.each([
  ['١٤٢', '142'],
  ['۱۴۲۰۰۷', '142007'],
  [' 042 007 ', '042007'],
  ['Valid for 10 minutes: 142007', '142007'],
  ['abc', ''],
])('reads the code %j as %j', (text, expected) => {
  expect(readCode('', text)).toBe(expected);
});

test('replaces a partial code with a pasted one', () => {
  expect(readCode('99', '99142007')).toBe('142007');
});

test('ignores a seventh digit', () => {
  expect(readCode('142007', '1420079')).toBe('142007');
});
