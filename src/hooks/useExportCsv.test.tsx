import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '../i18n/i18n';
import { DocumentError } from '../platform/documents';
import { ServicesContext } from '../platform/services';
import { createAppStores } from '../stores/appStores';
import { StoresContext } from '../stores/storesContext';
import { createTestServices } from '../testing/services';
import { useExportCsv } from './useExportCsv';

async function exportParcels(oldParcelIds, shareError?) {
  const services = createTestServices();
  const { shareDocument } = services.documents;
  if (shareError) shareDocument.mockRejectedValue(shareError);
  const stores = createAppStores(services);
  await stores.plan.getState().load();
  const { result } = renderHook(useExportCsv, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </StoresContext>
      </ServicesContext>
    ),
  });
  await act(() => result.current(oldParcelIds));
  return {
    document: shareDocument.mock.lastCall?.[0],
    message: stores.toast.getState().toast?.message,
  };
}

test('shares the parcels as one file', async () => {
  const { document } = await exportParcels(['baklali-142-7', 'dursunkoy-96-11']);

  expect(document).toEqual({
    baseName: expect.stringMatching(/^pafta-baklali-142-7\+1-\d{4}-\d\d-\d\d$/),
    format: 'csv',
    content: expect.stringMatching(/Baklalı;142;7;.*Dursunköy;96;11;/s),
  });
});

test('says how many parcels have left the plan', async () => {
  const { message } = await exportParcels(['baklali-142-7', 'baklali-999-99']);

  expect(message).toBe('Parcels left out because they are not in the current plan: 1');
});

test('shares no empty file', async () => {
  expect((await exportParcels(['baklali-999-99'])).document).toBeUndefined();
});

test('reports a failure instead of rejecting', async () => {
  const { message } = await exportParcels(['baklali-142-7'], new DocumentError('share'));

  expect(message).toBe('Could not open the share menu. Try again.');
});
