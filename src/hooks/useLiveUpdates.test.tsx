import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createRequest, openMyRequests } from '../testing/onlineFlows';
import { renderApp } from '../testing/renderApp';
import { setUpStandInServer } from '../testing/standInServer';
import { TEST_PACKAGE_PATH } from '../testing/testPlan';

const server = setUpStandInServer();

test('checks for a plan update when the server announces one', async () => {
  const session = await server.createSession();
  const request = await createRequest(server, session);
  const { stores } = await renderApp({ services: server.createServices(session) });
  await openMyRequests();
  await screen.findByText('SUBMITTED');
  // The new state appears only once the socket is open.
  await server.setRequestState(request.id, 'seen');
  await screen.findByText('SEEN');
  const checkForUpdate = jest.fn();
  act(() => stores.planUpdate.setState({ checkForUpdate }));

  await server.publishPlan(TEST_PACKAGE_PATH);

  await waitFor(() => expect(checkForUpdate).toHaveBeenCalled());
});

test('checks for a plan update when the socket opens, since it may have missed one', async () => {
  const { stores } = await renderApp({ services: server.createServices() });
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  // The return to the foreground has already made its own check.
  const checkForUpdate = jest.fn();
  act(() => stores.planUpdate.setState({ checkForUpdate }));

  await waitFor(() => expect(checkForUpdate).toHaveBeenCalled());
});
