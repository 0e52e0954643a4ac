import type { Billing } from './types';

/** Desktop has no store: purchases are made on the phone and arrive by sync. */
export const billing: Billing | null = null;
