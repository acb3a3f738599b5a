import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../App';
import { createAppStores } from '../stores/appStores';
import { storedSettings } from '../stores/settingsStore';
import { createTestServices } from './services';

const RETURNING_USER_SETTINGS = {
  language: 'en',
  introSeen: true,
  notificationsOn: true,
  lastNeighbourhoodId: 'baklali',
};

/**
 * Starts the whole app on the test plan. By default it opens Home in English with Baklalı
 * selected. `settings: null` keeps what is stored, for a fresh install or a restart.
 */
export async function renderApp({ services: overrides = {}, settings = {} } = {}) {
  if (settings) await storedSettings.write({ ...RETURNING_USER_SETTINGS, ...settings });
  const services = createTestServices(overrides);
  const stores = createAppStores(services);
  render(<App services={services} stores={stores} />);
  await waitFor(() => expect(screen.queryAllByRole('button').length).toBeGreaterThan(0));
  await waitForTabTransition();
  return { services, stores };
}

/** The tab navigator updates its state from a 32 ms timer, after mounting and after a change. */
function waitForTabTransition() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 40)));
}

async function pressByRole(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export async function pressButton(name: string | RegExp) {
  await pressByRole('button', name);
}

export async function selectTab(name: string) {
  await pressByRole('tab', name);
  await waitForTabTransition();
}

export async function chooseNeighbourhood(name: string) {
  await pressButton(/^Neighbourhood:/);
  await pressByRole('radio', name);
}

/** Fills in the form on Home, as in `submitQuery('Baklalı', '142', '7')`, and presses Query. */
export async function submitQuery(neighbourhood: string, block: string, parcel: string) {
  await chooseNeighbourhood(neighbourhood);
  fireEvent.changeText(screen.getByLabelText('Block'), block);
  fireEvent.changeText(screen.getByLabelText('Parcel'), parcel);
  await pressButton('Query');
}

export async function openResult(neighbourhood: string, block: string, parcel: string) {
  await submitQuery(neighbourhood, block, parcel);
  await screen.findByText('PLANNED ON THE OLD GROUND');
  // Lets the content below the fold mount.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}
