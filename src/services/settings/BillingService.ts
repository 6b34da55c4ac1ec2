export interface Plan {
  productId: string;
  name: string;
  /** As the store writes it, in the user's currency. */
  price: string;
  period: 'month' | 'year';
}

export interface Subscription {
  productId: string;
  expiresAt: string;
}

export type PurchaseFailure = 'cancelled' | 'unavailable' | 'error';

/** A store. Null is its answer "no"; a call rejects when it can't be reached. */
export interface BillingService {
  getProducts(): Promise<readonly Plan[]>;
  purchase(
    productId: string,
  ): Promise<Subscription | {failure: PurchaseFailure}>;
  restore(): Promise<Subscription | null>;
  currentEntitlement(): Promise<Subscription | null>;
}
