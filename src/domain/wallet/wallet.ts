import { z } from 'zod';

import { FREE_QUERY_COUNT, PRODUCT_IDS, TIERS } from './products';

/** Milliseconds since the Unix epoch. */
const timestamp = z.number();
const count = z.int().nonnegative();
const chargeSource = z.enum(['subscription', 'free', 'credit']);

const subscriptionSchema = z.object({
  tier: z.enum(TIERS),
  /** The end of the last period that billing or the server confirmed. */
  periodEnd: timestamp,
  purchasedAt: timestamp,
});

const chargeSchema = z.object({
  kind: z.literal('charge'),
  id: z.string(),
  source: chargeSource,
  /** The period that a subscription charge counts against; null for the other sources. */
  periodEnd: timestamp.nullable(),
  at: timestamp,
});

export const purchaseSchema = z.object({
  /** The store's transaction id. */
  id: z.string(),
  productId: z.enum(PRODUCT_IDS),
  /** The store's proof of payment, which the server verifies. */
  receipt: z.string(),
  /** The end of the paid period; null for a credit pack. */
  periodEnd: timestamp.nullable(),
  at: timestamp,
});

const entrySchema = z.discriminatedUnion('kind', [
  chargeSchema,
  purchaseSchema.extend({ kind: z.literal('purchase') }),
]);

const queryRecordSchema = z.object({
  id: z.string(),
  oldParcelId: z.string(),
  /** The start of the 24-hour window. */
  at: timestamp,
  charged: z.boolean(),
  source: chargeSource,
  /** The start of the 3D window. */
  sceneOpenedAt: timestamp.nullable(),
  /** The leading zoning type that the user last saw, and the plan version that it came from. */
  zoning: z.object({ zoningTypeId: z.string(), planVersion: z.string() }).nullable(),
  /** Hidden from the history. The record is kept until its windows end. */
  isDeleted: z.boolean(),
});

export const walletSchema = z.object({
  freeLeft: count,
  /** The account's credits, with the queued entries applied. */
  credits: count,
  /** Credits kept after a sync conflict. They are never synced, and end at sign-out. */
  surplusCredits: count,
  /** Credits of a deleted account. They are never synced, and never end. */
  retainedCredits: count,
  subscription: subscriptionSchema.nullable(),
  /** The subscription of a deleted account. */
  retainedSubscription: subscriptionSchema.nullable(),
  /** Subscription charges by period end, so that a clock change cannot refill a period. */
  usageByPeriodEnd: z.record(z.string(), count),
  /** The account that owns `credits`, `subscription` and `queue`. It survives a 401. */
  accountId: z.string().nullable(),
  /** Charges and purchases that the server has not acknowledged, oldest first. */
  queue: z.array(entrySchema),
  /** The queues of signed-out accounts, by account id. */
  inactiveQueues: z.record(z.string(), z.array(entrySchema)),
  /** Purchases that were started on this device and have no stored outcome. */
  openOrders: z.array(z.object({ productId: z.enum(PRODUCT_IDS), at: timestamp })),
  /** Every transaction that this device has applied. */
  purchaseIds: z.array(z.string()),
  /** One record per parcel, the most recently opened first. */
  records: z.array(queryRecordSchema),
  /** "<oldParcelId>@<planVersion>" of each alert that has unlocked its parcel. */
  usedAlertKeys: z.array(z.string()),
  queryCount: count,
  hasRequestedReview: z.boolean(),
});

export type Wallet = z.infer<typeof walletSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
export type Charge = z.infer<typeof chargeSchema>;
export type ChargeSource = Charge['source'];
export type Purchase = z.infer<typeof purchaseSchema>;
export type WalletEntry = z.infer<typeof entrySchema>;
export type QueryRecord = z.infer<typeof queryRecordSchema>;
export type Order = Wallet['openOrders'][number];

export const INITIAL_WALLET: Wallet = {
  freeLeft: FREE_QUERY_COUNT,
  credits: 0,
  surplusCredits: 0,
  retainedCredits: 0,
  subscription: null,
  retainedSubscription: null,
  usageByPeriodEnd: {},
  accountId: null,
  queue: [],
  inactiveQueues: {},
  openOrders: [],
  purchaseIds: [],
  records: [],
  usedAlertKeys: [],
  queryCount: 0,
  hasRequestedReview: false,
};
