import account from './messages/account.json';
import auth from './messages/auth.json';
import common from './messages/common.json';
import compare from './messages/compare.json';
import follows from './messages/follows.json';
import intro from './messages/intro.json';
import links from './messages/links.json';
import listings from './messages/listings.json';
import map from './messages/map.json';
import query from './messages/query.json';
import report from './messages/report.json';
import requests from './messages/requests.json';
import result from './messages/result.json';
import scene from './messages/scene.json';
import store from './messages/store.json';
import updates from './messages/updates.json';
import wallet from './messages/wallet.json';

/** Each file holds one feature's messages in every language. */
export const catalogs = {
  account,
  auth,
  common,
  compare,
  follows,
  intro,
  links,
  listings,
  map,
  query,
  report,
  requests,
  result,
  scene,
  store,
  updates,
  wallet,
};

export type Messages = { [Feature in keyof typeof catalogs]: (typeof catalogs)[Feature]['en'] };
