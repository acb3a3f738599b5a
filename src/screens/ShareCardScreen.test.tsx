import { act, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { SvgXml } from 'react-native-svg';

import { getFormatters } from '../i18n/formatters';
import { findParcelResult } from '../services/planRepository';
import { decodeQrSvg } from '../testing/qrCode';
import { openResult, pressButton, renderApp } from '../testing/renderApp';
import { readParagraphs } from '../testing/reportText';
import { seedWallet, WALLETS } from '../testing/wallet';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  addEventListener: jest.fn(() => ({ remove() {} })),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const LINK = 'https://pafta.example/p/baklali-142-7';

beforeEach(() => {
  getLinkingURL.mockReturnValue(null);
  clearInitialURL.mockClear();
});

async function openCard() {
  await pressButton('Share');
  return screen.findByRole('img', { name: 'QR code of the parcel link' });
}

function receiveLink(url) {
  const [, listener] = addEventListener.mock.lastCall;
  return act(async () => listener({ url }));
}

function startFromLink(url, options) {
  getLinkingURL.mockReturnValue(url);
  return renderApp(options);
}

async function expectScene() {
  expect(await screen.findByRole('button', { name: 'Layers' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Baklalı 142/7' })).toBeOnTheScreen();
}

const getWallet = (stores) => stores.wallet.getState().wallet;

describe('share card', () => {
  test('acceptance 11: the share sheet gets the card and a link, which opens 3D for the sender', async () => {
    const { services, stores } = await renderApp();
    await openResult('Baklalı', '142', '7');
    const qrCode = await openCard();

    await pressButton('Share');

    expect(services.documents.shareView).toHaveBeenCalledWith({
      view: expect.anything(),
      baseName: 'pafta-baklali-142-7',
      message: expect.stringContaining(LINK),
    });
    const scannedLink = decodeQrSvg(within(qrCode).UNSAFE_getByType(SvgXml).props.xml);
    expect(scannedLink).toBe(LINK);

    await receiveLink(scannedLink);

    await expectScene();
    expect(getWallet(stores).freeLeft).toBe(2);
  });

  test('prints the address, the notices and the plan version', async () => {
    await renderApp();
    await openResult('Boyalık', '207', '9');
    await openCard();

    for (const text of [
      'pafta.example/p/boyalik-207-9',
      'Sample data, not the official plan',
      /the allocation is unknown/,
      /^Independent of any official body/,
      /^Plan 2027\.01\.1 · .* · Final$/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('copies the link', async () => {
    await renderApp();
    await openResult('Baklalı', '142', '7');
    await openCard();

    await pressButton('Copy link');

    expect(setStringAsync).toHaveBeenCalledWith(LINK);
    expect(await screen.findByText('Link copied.')).toBeOnTheScreen();
  });

  test('shows the same figures as Result and the report', async () => {
    const { stores } = await renderApp();
    const result = await findParcelResult(stores.plan.getState().plan, 'baklali-142-7');
    const { formatPercent } = getFormatters('en');
    const shares = [...result.overlaps, ...result.remainders];
    const figures = ['3,640 m²', '2,002 m²', '45% deduction', '1/2 share', '1.50', 'Moved 1.2 km'];
    figures.push(...shares.map(({ percent }) => formatPercent(percent)));
    const findMissingOnScreen = () =>
      figures.filter((figure) => screen.queryAllByText(figure, { exact: false }).length === 0);

    await openResult('Baklalı', '142', '7');
    expect(findMissingOnScreen()).toEqual([]);

    await openCard();
    expect(findMissingOnScreen()).toEqual([]);

    await pressButton('Back');
    await pressButton('PDF');
    const { html } = (await screen.findByLabelText('Report preview')).props;
    const reportText = readParagraphs(html).join('\n').replaceAll('\u00a0', ' ');
    expect(figures.filter((figure) => !reportText.includes(figure))).toEqual([]);
  });
});

describe('parcel link', () => {
  test('acceptance 11: a fresh install is asked before the link spends a query', async () => {
    const { stores } = await startFromLink(LINK, { settings: null });
    await screen.findByRole('button', { name: 'Use 1 query' });
    expect(getWallet(stores).freeLeft).toBe(3);

    await pressButton('Use 1 query');

    await expectScene();
    expect(getWallet(stores).freeLeft).toBe(2);
  });

  test('acceptance 11: an empty wallet reaches 3D through Preview and Store', async () => {
    await seedWallet(WALLETS.empty);
    const { stores } = await startFromLink(LINK);

    await pressButton('Continue');
    await pressButton(/^Buy 5 credits/);

    await expectScene();
    expect(getWallet(stores).credits).toBe(4);
  });

  test('acceptance 11: a VIP opens 3D directly and without a charge', async () => {
    await seedWallet(WALLETS.vip);

    const { stores } = await startFromLink('pafta://p/baklali-142-7');

    await expectScene();
    expect(getWallet(stores).records).toMatchObject([{ charged: false }]);
  });

  test('leads back to Result, then Home, before the intro has been seen', async () => {
    await seedWallet(WALLETS.vip);
    await startFromLink(LINK, { settings: { introSeen: false } });
    await expectScene();

    await pressButton('Back');
    expect(await screen.findByText('PLANNED ON THE OLD GROUND')).toBeOnTheScreen();

    await pressButton('Back');
    expect(await screen.findByText('What did your parcel become?')).toBeOnTheScreen();
  });

  test('is cleared, so that a restart does not open it again', async () => {
    await startFromLink(LINK);
    await screen.findByRole('button', { name: 'Use 1 query' });

    expect(clearInitialURL).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['https://pafta.example/p/baklali-142', /link is incomplete or damaged/],
    ['https://pafta.example/p/baklali-999-99', /not in the plan data/],
    ['pafta://p/nowhere-1-1', /not in the plan data/],
  ])('explains %s and charges nothing', async (url, message) => {
    const { stores } = await renderApp();

    await receiveLink(url);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getWallet(stores)).toMatchObject({ freeLeft: 3, records: [] });
  });
});
