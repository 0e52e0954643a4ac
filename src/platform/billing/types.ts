import type { ProductId } from '@/lib/records/purchases';

export interface Products {
  /** As the store writes them. */
  prices: Partial<Record<ProductId, string>>;
  owned: ProductId[];
  /** What the store says it has taken back. A product that it merely leaves out is in neither list. */
  refunded: ProductId[];
}

export interface PurchaseResult {
  outcome: 'purchased' | 'cancelled' | 'pending';
  owned: ProductId[];
}

/** An app store. Each call rejects when the store cannot be reached or refuses. */
export interface Billing {
  /** Names the store in ownership records. */
  store: string;
  getProducts(): Promise<Products>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  restore(): Promise<ProductId[]>;
}
