import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { useT } from '@/hooks';
import { PRODUCTS } from '@/lib/records/purchases';
import { goBack } from '@/operations/navigation';

import { PurchaseList } from './purchase-list';

export function PurchasesSheet(): ReactNode {
  const t = useT();
  const params = useLocalSearchParams<{ for?: string }>();
  const wanted = PRODUCTS.filter((productId) => productId !== 'pro').find((productId) => productId === params.for);
  return (
    <Sheet isRoute title={t('purchases.title')} width={520} onClose={() => goBack()}>
      <PurchaseList wanted={wanted} />
    </Sheet>
  );
}
