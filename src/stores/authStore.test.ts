import { ConnectionError } from '../services/api/errors';
import { setUpStandInServer } from '../testing/standInServer';
import { createTestTokenStorage } from '../testing/tokenStorage';
import { createAuthStore } from './authStore';

const server = setUpStandInServer();

const getAccount = (client) => client.GET('/account');
const getAccountWithToken = (token) => server.send('GET', '/account', undefined, token);

async function loadAuthStore(services) {
  const wallet = { bindAccount: jest.fn(), releaseAccount: jest.fn(), forgetAccount: jest.fn() };
  const auth = createAuthStore({ services, wallet: { getState: () => wallet } });
  await auth.getState().load();
  return { auth, wallet, services, session: auth.getState().session };
}

const loadSignedInStore = async () => loadAuthStore(await server.createSignedInServices());

test('calls the API as the stored session', async () => {
  const { auth, session } = await loadSignedInStore();

  const account = await auth.getState().callApi(getAccount);

  expect(account).toEqual({ id: session.accountId, email: 'buyer@example.com' });
});

test('keeps a sign-in over a restart', async () => {
  const { auth, services } = await loadAuthStore(server.createServices());
  const session = await server.createSession();

  await auth.getState().signIn(session);

  expect((await loadAuthStore(services)).session).toEqual(session);
});

test('binds the wallet to the account at sign-in', async () => {
  const { auth, wallet } = await loadAuthStore(server.createServices());
  const session = await server.createSession();

  await auth.getState().signIn(session);

  expect(wallet.bindAccount).toHaveBeenCalledWith(session.accountId);
});

test('starts signed out if the stored session is unreadable', async () => {
  const tokenStorage = createTestTokenStorage('not json');

  const { session } = await loadAuthStore({ ...server.createServices(), tokenStorage });

  expect(session).toBeNull();
});

test('signs out on a 401 and keeps the wallet', async () => {
  const { auth, wallet, services } = await loadSignedInStore();
  await server.setFaults({ status: 401 });

  await expect(auth.getState().callApi(getAccount)).rejects.toMatchObject({ code: 'unauthorized' });

  expect(auth.getState()).toMatchObject({ session: null, signOutReason: 'expired' });
  expect((await loadAuthStore(services)).session).toBeNull();
  expect(wallet.releaseAccount).not.toHaveBeenCalled();
});

test('ignores the rejection of an earlier token', async () => {
  const { auth } = await loadSignedInStore();
  const laterSession = await server.createSession();
  await server.setFaults({ status: 401 });

  const call = auth.getState().callApi(getAccount);
  await auth.getState().signIn(laterSession);
  await expect(call).rejects.toMatchObject({ code: 'unauthorized' });

  expect(auth.getState().session).toEqual(laterSession);
});

test('revokes the token and releases the wallet at sign-out', async () => {
  const { auth, wallet, session } = await loadSignedInStore();

  await auth.getState().signOut();

  expect(auth.getState()).toMatchObject({ session: null, tokensToRevoke: [] });
  expect(wallet.releaseAccount).toHaveBeenCalled();
  await expect(getAccountWithToken(session.token)).rejects.toThrow('401');
});

test('revokes the token of an offline sign-out after a restart', async () => {
  const { auth, services, session } = await loadSignedInStore();
  server.setReachable(false);
  await auth.getState().signOut();
  server.setReachable(true);
  await getAccountWithToken(session.token);

  const restarted = await loadAuthStore(services);
  await restarted.auth.getState().revokeTokens();

  expect(restarted.session).toBeNull();
  await expect(getAccountWithToken(session.token)).rejects.toThrow('401');
});

test('runs the registered tasks before sign-out, with a valid token', async () => {
  const { auth } = await loadSignedInStore();
  const recordAccount = jest.fn();
  auth.getState().addBeforeSignOutTask(() => Promise.reject(new Error('Injected failure')));
  auth
    .getState()
    .addBeforeSignOutTask(() => auth.getState().callApi(getAccount).then(recordAccount));

  await auth.getState().signOut();

  expect(recordAccount).toHaveBeenCalledTimes(1);
  expect(auth.getState().session).toBeNull();
});

test('stays signed in if the sign-out cannot be stored', async () => {
  const { auth, services, wallet, session } = await loadSignedInStore();
  services.tokenStorage.write.mockRejectedValue(new Error('Disk full'));

  await expect(auth.getState().signOut()).rejects.toThrow('Disk full');

  expect(auth.getState().session).toEqual(session);
  expect(wallet.releaseAccount).not.toHaveBeenCalled();
});

test('keeps the credits on the device when the account is deleted', async () => {
  const { auth, wallet } = await loadSignedInStore();

  await auth.getState().deleteAccount();

  expect(auth.getState()).toMatchObject({ session: null, signOutReason: 'deleted' });
  expect(wallet.forgetAccount).toHaveBeenCalled();
  expect(wallet.releaseAccount).not.toHaveBeenCalled();
});

test('stays signed in if the deletion does not reach the server', async () => {
  const { auth, wallet, session } = await loadSignedInStore();
  server.setReachable(false);

  await expect(auth.getState().deleteAccount()).rejects.toThrow(ConnectionError);

  expect(auth.getState().session).toEqual(session);
  expect(wallet.forgetAccount).not.toHaveBeenCalled();
});

test('finishes a deletion whose response was lost when the token is next rejected', async () => {
  const { auth, wallet, session } = await loadSignedInStore();
  server.setReachable(false);
  await expect(auth.getState().deleteAccount()).rejects.toThrow(ConnectionError);
  server.setReachable(true);
  await server.send('DELETE', '/account', undefined, session.token);

  await auth.getState().deleteAccount();

  expect(auth.getState().signOutReason).toBe('deleted');
  expect(wallet.forgetAccount).toHaveBeenCalledTimes(1);
});

test('does not report a deletion that an expired token prevented', async () => {
  const { auth, wallet } = await loadSignedInStore();
  await server.setFaults({ status: 401 });

  await expect(auth.getState().deleteAccount()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(auth.getState().signOutReason).toBe('expired');
  expect(wallet.forgetAccount).not.toHaveBeenCalled();
});

test('keeps the credits on the device when the account was deleted elsewhere', async () => {
  const { auth, wallet, session } = await loadSignedInStore();
  await server.send('DELETE', '/account', undefined, session.token);

  await expect(auth.getState().callApi(getAccount)).rejects.toThrow('account_deleted');

  expect(auth.getState()).toMatchObject({ session: null, signOutReason: 'deleted' });
  expect(wallet.forgetAccount).toHaveBeenCalledTimes(1);
});
