import type { Transaction } from '@/db/transaction';

import type { Sample } from './trackers';

export async function addSampleAutomations(_tx: Transaction, _sample: Sample): Promise<void> {}
