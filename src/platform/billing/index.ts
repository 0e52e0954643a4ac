import type { Billing } from './types';

export const billing: Billing | null = null;
