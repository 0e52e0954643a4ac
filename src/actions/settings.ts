import type { Transaction } from '@/db/transaction';
import type { Setting } from '@/lib/catalog/settings';

export async function changeSetting<Value>(tx: Transaction, setting: Setting<Value>, value: Value): Promise<void> {
  await tx.putOver('setting', setting.name, { value: null }, { value });
}
