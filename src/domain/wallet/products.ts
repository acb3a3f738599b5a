const PACK_IDS = ['credits_5', 'credits_20', 'credits_40'] as const;
export const TIERS = ['starter', 'professional', 'vip'] as const;
export const PRODUCT_IDS = [...PACK_IDS, ...TIERS] as const;

export type PackId = (typeof PACK_IDS)[number];
export type Tier = (typeof TIERS)[number];
export type ProductId = PackId | Tier;

export const FREE_QUERY_COUNT = 3;

export const PACK_CREDITS: Record<PackId, number> = {
  credits_5: 5,
  credits_20: 20,
  credits_40: 40,
};

export const MONTHLY_ALLOWANCES: Record<Tier, number> = {
  starter: 30,
  professional: 100,
  vip: Infinity,
};

export function isPack(productId: ProductId): productId is PackId {
  return productId in PACK_CREDITS;
}
