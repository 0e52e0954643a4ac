import * as v from 'valibot';

/** Features with one free try. */
const FEATURES = ['attachments', 'calculated', 'connected', 'automations'] as const;
export type Feature = (typeof FEATURES)[number];

export const PRODUCTS = ['unlimited', ...FEATURES, 'pro'] as const;
export type ProductId = (typeof PRODUCTS)[number];

/** One record for each store and product, so that no store's answer touches what another sold. */
export const ownershipFields = { productId: v.picklist(PRODUCTS), store: v.string() };

export const freeTryFields = { feature: v.picklist(FEATURES) };
