import { createWallet, WALLETS } from '../testing/walletFixtures';
import { getFormatters } from './formatters';
import { formatBalance, formatFreeDuration, formatStorePrice } from './walletText';

test.each([
  ['en', {}, '3 free queries'],
  ['en', { freeLeft: 0, credits: 1 }, '1 credit'],
  ['en', { freeLeft: 2, credits: 5 }, '7 queries left'],
  ['en', WALLETS.starter, '30 queries left'],
  ['en', WALLETS.empty, 'No queries left'],
  ['en', WALLETS.vip, 'VIP · Unlimited'],
  ['ru', { freeLeft: 0, credits: 3 }, '3 кредита'],
  ['ru', { freeLeft: 0, credits: 5 }, '5 кредитов'],
  ['ru', { freeLeft: 0, credits: 21 }, '21 кредит'],
])('the balance in %s of %j is "%s"', (language, overrides, expected) => {
  expect(formatBalance(getFormatters(language), createWallet(overrides), Date.now())).toBe(
    expected,
  );
});

test.each([
  [119, 'Free for 1 h'],
  [59, 'Free for 59 min'],
  [0.5, 'Free for 1 min'],
])('%d minutes of a window are "%s"', (minuteCount, expected) => {
  expect(formatFreeDuration(getFormatters('en'), minuteCount * 60_000)).toBe(expected);
});

test.each([
  ['en', 1400, 'TRY', '₺1,400'],
  ['tr', 1399.9, 'TRY', '₺1.399,90'],
  ['de', 6.99, 'EUR', '6,99\u00a0€'],
])('in %s, %d %s is "%s"', (language, price, currency, expected) => {
  expect(formatStorePrice(getFormatters(language), { price, currency })).toBe(expected);
});
