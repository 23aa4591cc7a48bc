export interface BillingService {
  /** Asks the store what this person has bought before. */
  restore(): Promise<{ productId: string }[]>;
}
