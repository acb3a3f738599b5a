import * as fc from 'fast-check';

import { createParcelLink, parseParcelLink } from './parcelLink';

test.each([
  'https://pafta.example/p/baklali-142-7',
  'pafta://p/baklali-142-7',
  'pafta:///p/baklali-142-7',
  'https://pafta.example/p/baklali-142-7/',
  'https://pafta.example/p/baklali-142-7?utm_source=chat#top',
  'https://pafta.example/p/baklali-142-7).',
  'https://pafta.example/p/baklali-142-7%20',
  'HTTPS://PAFTA.EXAMPLE/P/BAKLALI-142-7',
])('reads the parcel id of %s', (url) => {
  expect(parseParcelLink(url)).toEqual({ kind: 'parcel', oldParcelId: 'baklali-142-7' });
});

test.each([
  'pafta://p',
  'https://pafta.example/p/',
  'https://pafta.example/p/baklali-142',
  'https://pafta.example/p/baklali-142-0',
  'https://pafta.example/p/baklali-142-7/8',
  'https://pafta.example/p/%E0%A4%A',
])('reports %s as malformed', (url) => {
  expect(parseParcelLink(url)).toEqual({ kind: 'malformed' });
});

test.each(['', 'pafta://', 'pafta://auth?code=1', 'https://pafta.example/privacy'])(
  'ignores "%s", which is no parcel link',
  (url) => {
    expect(parseParcelLink(url)).toBeNull();
  },
);

test('creates the same link when the base URL ends with a slash', () => {
  expect(createParcelLink('https://pafta.example/', 'baklali-142-7')).toBe(
    'https://pafta.example/p/baklali-142-7',
  );
});

test('reads back every link that it creates', () => {
  const idArbitrary = fc.stringMatching(/^[a-z_]{1,20}-(0|[1-9][0-9]{0,4})-[1-9][0-9]{0,4}$/);
  fc.assert(
    fc.property(idArbitrary, (oldParcelId) => {
      const link = createParcelLink('https://pafta.example', oldParcelId);
      expect(parseParcelLink(link)).toEqual({ kind: 'parcel', oldParcelId });
    }),
    { seed: 1 },
  );
});
