import { countCredits } from './balance';
import { getLatestSubscription } from './subscription';
import type { Wallet } from './wallet';

const NO_ACCOUNT = {
  accountId: null,
  credits: 0,
  surplusCredits: 0,
  subscription: null,
  queue: [],
} satisfies Partial<Wallet>;

/** Removes the account's credits and tier. Its queue waits for its next sign-in. */
export function releaseAccount(wallet: Wallet): Wallet {
  const { accountId, queue } = wallet;
  if (accountId === null) return wallet;
  const inactiveQueues = { ...wallet.inactiveQueues, [accountId]: queue };
  return { ...wallet, ...NO_ACCOUNT, inactiveQueues };
}

/** Gives the signed-out queue to `accountId`, after releasing any other account. */
export function bindAccount(wallet: Wallet, accountId: string): Wallet {
  if (wallet.accountId === accountId) return wallet;
  const signedOutWallet = releaseAccount(wallet);
  const { [accountId]: earlierQueue = [], ...inactiveQueues } = signedOutWallet.inactiveQueues;
  const queue = [...earlierQueue, ...signedOutWallet.queue];
  return { ...signedOutWallet, accountId, queue, inactiveQueues };
}

/** Keeps what a deleted account had paid for on this device, outside any later account. */
export function forgetAccount(wallet: Wallet): Wallet {
  if (wallet.accountId === null) return wallet;
  return {
    ...wallet,
    ...NO_ACCOUNT,
    retainedCredits: countCredits(wallet),
    retainedSubscription: getLatestSubscription(wallet),
  };
}
