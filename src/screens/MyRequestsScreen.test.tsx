import { act, screen } from '@testing-library/react-native';

import { createRequest, openMyRequests } from '../testing/onlineFlows';
import { renderApp } from '../testing/renderApp';
import { setUpStandInServer } from '../testing/standInServer';

const server = setUpStandInServer();

async function showOneRequest() {
  const session = await server.createSession();
  const request = await createRequest(server, session);
  const { stores } = await renderApp({ services: server.createServices(session) });
  await openMyRequests();
  await screen.findByText('SUBMITTED');
  return { request, session, auth: stores.auth.getState() };
}

test('invites a first request', async () => {
  await renderApp({ services: await server.createSignedInServices() });

  await openMyRequests();

  expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
});

test('follows the state of a request live', async () => {
  const { request } = await showOneRequest();

  await server.setRequestState(request.id, 'seen');
  await screen.findByText('SEEN');
  await server.setRequestState(request.id, 'closed');

  expect(await screen.findByText('CLOSED')).toBeOnTheScreen();
});

test('keeps no request in memory after sign-out', async () => {
  const { auth, session } = await showOneRequest();
  server.setReachable(false);
  await act(() => auth.signOut());
  await screen.findByText('Sign in to see your requests');

  await act(() => auth.signIn(session));

  await screen.findByText('Needs connection');
  expect(screen.queryByText('Ayşe Yılmaz')).toBeNull();
});
