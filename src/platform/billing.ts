import type { ProductId } from '../domain/wallet/products';
import type { Purchase } from '../domain/wallet/wallet';

export interface Product {
  id: ProductId;
  /** In major units of `currency`. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

export type PurchaseResult =
  { status: 'success'; purchase: Purchase } | { status: 'cancelled' } | { status: 'failed' };

/** The app store's billing. `listProducts` and `restore` reject if it cannot be reached. */
export interface Billing {
  /** An empty list means that this build sells nothing. */
  listProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /**
   * Returns the store account's latest subscription period and its recent packs. It must show no
   * dialog, since the app also calls it by itself. Each renewal has its own transaction id.
   */
  restore(): Promise<Purchase[]>;
}
