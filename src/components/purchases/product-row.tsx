import type { ReactNode } from 'react';

import { Button, Chip, Column, IconTile, Row, Text, type IconName } from '@/components/ui';
import { NAMED_COLORS } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useCatalog, useT, useTheme } from '@/hooks';
import { accessTo, countedTrackers, FREE_TRACKER_LIMIT, owns } from '@/lib/purchases';
import type { ProductId } from '@/lib/records/purchases';

import type { Shop } from './use-shop';

const LOOKS: Record<ProductId, { icon: IconName; color?: string }> = {
  pro: { icon: 'sparkles' },
  unlimited: { icon: 'infinite', color: NAMED_COLORS.sky },
  attachments: { icon: 'partly-sunny', color: NAMED_COLORS.orange },
  calculated: { icon: 'calculator', color: NAMED_COLORS.violet },
  connected: { icon: 'link', color: NAMED_COLORS.teal },
  automations: { icon: 'flash', color: NAMED_COLORS.pink },
};

function FreeUse({ productId }: { productId: ProductId }): ReactNode {
  const t = useT();
  const catalog = useCatalog();
  if (productId === 'pro') return null;
  const access = productId === 'unlimited' ? null : accessTo(catalog, productId);
  if (access === 'owned') return null;
  return (
    <Text variant="fine" tone={access === 'freeTry' ? 'good' : 'supporting'}>
      {access
        ? t(`purchases.access.${access}`)
        : t('purchases.slotsUsed', { used: countedTrackers(catalog), limit: FREE_TRACKER_LIMIT })}
    </Text>
  );
}

export function ProductRow({
  productId,
  shop,
  prominent,
  outcome,
}: {
  productId: ProductId;
  shop: Shop;
  prominent: boolean;
  outcome: ReactNode;
}): ReactNode {
  const t = useT();
  const styles = useStyles();
  const theme = useTheme();
  const owned = owns(useCatalog(), productId);
  const stacked = useLayout().narrow;
  const name = t(`purchases.products.${productId}.name`);
  const price = typeof shop.prices === 'object' ? shop.prices[productId] : undefined;
  const standing = (
    <>
      {owned && <Chip text={t('purchases.owned')} icon="checkmark" accent={theme.good} />}
      {!owned && shop.prices === 'loading' && <Row style={[styles.price, styles.loading]} />}
      {!owned && price !== undefined && (
        <Button
          kind={prominent ? 'main' : 'quiet'}
          size="small"
          label={price}
          spokenLabel={t('purchases.buy', { name, price })}
          busy={shop.busy === productId}
          disabled={shop.busy !== null && shop.busy !== productId}
          onPress={() => shop.buy(productId)}
          style={styles.price}
        />
      )}
    </>
  );
  return (
    <Column gap="sm" role="group" aria-label={name} style={styles.row}>
      <Row gap="md">
        <IconTile {...LOOKS[productId]} />
        <Column fill>
          <Text variant="strong">{name}</Text>
          <Text variant="fine">{t(`purchases.products.${productId}.gives`)}</Text>
          {!owned && <FreeUse productId={productId} />}
          {stacked && <Row style={styles.under}>{standing}</Row>}
        </Column>
        {!stacked && standing}
      </Row>
      {outcome}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { paddingVertical: SPACE.md - 2 },
  under: { marginTop: SPACE.xs },
  price: { minWidth: 78 },
  loading: { height: 32, borderRadius: RADIUS.control, backgroundColor: theme.inset },
}));
