import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { DocumentError } from '../platform/documents';
import { findParcelResult } from '../services/planRepository';
import { storedReportAuthor } from '../stores/reportAuthorStore';
import { openResult, pressButton, renderApp } from '../testing/renderApp';
import { readParagraphs } from '../testing/reportText';

async function readPreview() {
  return (await screen.findByLabelText('Report preview')).props.html;
}

async function openReport() {
  const app = await renderApp();
  await openResult('Baklalı', '142', '7');
  await pressButton('PDF');
  return { ...app, documents: app.services.documents, html: await readPreview() };
}

test('acceptance 04: the report shows header, parcels, legend colours and disclaimer, and saves to Files', async () => {
  const { stores, documents, html } = await openReport();
  const result = await findParcelResult(stores.plan.getState().plan, 'baklali-142-7');

  expect(readParagraphs(html)).toContain('Baklalı 142/7');
  for (const { newParcel } of [...result.allocation.parcels, ...result.overlaps]) {
    expect(html).toContain(`New parcel ${newParcel.number.block}/${newParcel.number.parcel}`);
    expect(html).toContain(`fill="${newParcel.zoningType.legendColor}"`);
  }
  expect(html).toContain('Independent of any official body');

  await pressButton('Save to Files');

  expect(documents.saveDocument).toHaveBeenCalledWith({
    baseName: 'pafta-baklali-142-7',
    format: 'pdf',
    content: html,
  });
  expect(await screen.findByText('Saved to Files.')).toBeOnTheScreen();
});

test('says nothing when the user cancels saving', async () => {
  const { stores, documents } = await openReport();
  documents.saveDocument.mockResolvedValue('cancelled');

  await pressButton('Save to Files');

  expect(documents.saveDocument).toHaveBeenCalledTimes(1);
  expect(stores.toast.getState().toast).toBeNull();
});

test('says why saving failed', async () => {
  const { documents } = await openReport();
  documents.saveDocument.mockRejectedValue(new DocumentError('noSpace'));

  await pressButton('Save to Files');

  expect(await screen.findByText(/Your phone is out of space/)).toBeOnTheScreen();
});

test('starts no second action while one is running', async () => {
  const { documents } = await openReport();
  documents.shareDocument.mockReturnValue(new Promise(() => {}));

  await pressButton('Share');
  await pressButton('Save to Files');

  expect(documents.shareDocument).toHaveBeenCalledTimes(1);
  expect(documents.saveDocument).not.toHaveBeenCalled();
});

test('shares the report in another language than that of the app', async () => {
  const { documents } = await openReport();

  await pressButton('Report language: English');
  fireEvent.press(await screen.findByRole('radio', { name: 'العربية' }));
  await pressButton('Share');

  expect(documents.shareDocument.mock.calls[0][0].content).toContain('<html lang="ar" dir="rtl">');
});

test('offers Retry when a font cannot be read', async () => {
  const { services } = await renderApp();
  services.documents.readFont.mockRejectedValueOnce(new Error('Read failed'));
  await openResult('Baklalı', '142', '7');
  await pressButton('PDF');

  await pressButton('Retry');

  expect(await readPreview()).toContain('Baklalı 142/7');
});

test('exports the parcel as KML from Result', async () => {
  const { services } = await renderApp();
  await openResult('Baklalı', '142', '7');

  await pressButton('Send KML');

  expect(services.documents.shareDocument).toHaveBeenCalledWith({
    baseName: 'pafta-baklali-142-7',
    format: 'kml',
    content: expect.stringContaining('<kml '),
  });
});

describe('prepared by', () => {
  async function enterFirm() {
    await openReport();
    await pressButton('Prepared by');
    fireEvent.changeText(await screen.findByLabelText('Firm'), 'Örnek Emlak');
  }

  test('is stored and printed', async () => {
    await enterFirm();

    await pressButton('Save');

    expect(await readPreview()).toContain('Örnek Emlak');
    expect(await storedReportAuthor.read()).toEqual({ name: '', firm: 'Örnek Emlak', phone: '' });
  });

  test('shows the error of an incomplete phone number and stores nothing', async () => {
    await enterFirm();
    fireEvent.changeText(screen.getByLabelText('Phone'), '0532');

    await pressButton('Save');

    expect(await screen.findByText('Enter a phone number with its area code.')).toBeOnTheScreen();
    expect(await storedReportAuthor.read()).toBeNull();
  });

  test('keeps the typed text when the write fails', async () => {
    await enterFirm();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    await pressButton('Save');

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Firm')).toHaveDisplayValue('Örnek Emlak');
  });

  test('asks before Back drops the typed text', async () => {
    await enterFirm();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});
