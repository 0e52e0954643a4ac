import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner, Button, Column, FailureBanner, ListCard, Text } from '@/components/ui';
import { useServices } from '@/context/app';
import { useSync } from '@/context/sync';
import { useCatalog, useT } from '@/hooks';
import { FREE_TRACKER_LIMIT, owns, type Locked } from '@/lib/purchases';
import { PRODUCTS, type ProductId } from '@/lib/records/purchases';

import { ProductRow } from './product-row';
import { useShop, type Task } from './use-shop';

const TONES = {
  purchased: 'good',
  restored: 'good',
  cancelled: 'tint',
  nothingToRestore: 'tint',
  pending: 'warning',
  failed: 'danger',
  restoreFailed: 'danger',
  folderFailed: 'danger',
} as const;

/** `wanted` is the unlock that the user has just run into. */
export function PurchaseList({ wanted }: { wanted?: Locked['productId'] }): ReactNode {
  const t = useT();
  const shop = useShop();
  const catalog = useCatalog();
  const { billing } = useServices();
  const synced = useSync(({ folderName }) => folderName !== null);
  const leading: ProductId[] = wanted ? [wanted, 'pro'] : ['pro'];
  const { ended } = shop;
  // Beside the button that was pressed, since the top of the list may have scrolled away.
  const outcomeOf = (task: Task): ReactNode =>
    ended?.task === task && <Banner tone={TONES[ended.outcome]} text={t(`purchases.outcome.${ended.outcome}`)} />;
  const rowFor = (productId: ProductId): ReactNode => (
    <ProductRow
      key={productId}
      productId={productId}
      shop={shop}
      prominent={productId === leading[0]}
      outcome={outcomeOf(productId)}
    />
  );
  return (
    <Column gap="md" aria-live="polite">
      {wanted && !owns(catalog, wanted) && (
        <Text tone="supporting">{t(`purchases.locked.${wanted}`, { limit: FREE_TRACKER_LIMIT })}</Text>
      )}
      {!billing && !PRODUCTS.every((id) => id === 'pro' || owns(catalog, id)) && (
        <Banner icon="phone-portrait-outline" text={t('purchases.onPhone')} />
      )}
      {shop.prices === 'unreachable' && (
        <FailureBanner failure={{ key: 'purchases.unreachable' }} onRetry={shop.retry} />
      )}
      <ListCard>{leading.map(rowFor)}</ListCard>
      <ListCard>{PRODUCTS.filter((productId) => !leading.includes(productId)).map(rowFor)}</ListCard>
      {outcomeOf('restore')}
      {billing || synced ? (
        <Button
          kind="outlined"
          icon="refresh"
          label={t('purchases.restore')}
          busy={shop.busy === 'restore'}
          onPress={shop.restore}
        />
      ) : (
        <Button
          kind="outlined"
          icon="cloud-outline"
          label={t('purchases.setUpSync')}
          onPress={() => router.replace('/settings/sync')}
        />
      )}
      <Text variant="fine" center>
        {t('purchases.promise')}
      </Text>
    </Column>
  );
}
