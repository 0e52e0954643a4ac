import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { storeBilling, type StoreClient } from './store-billing';
import type { Billing } from './types';

const client = requireOptionalNativeModule<StoreClient>('StoreBilling');

export const billing: Billing | null = client && storeBilling(Platform.OS === 'ios' ? 'apple' : 'google', client);
