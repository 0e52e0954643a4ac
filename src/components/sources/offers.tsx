import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Chip, Column, Icon, IconTile, Row, Text, Touchable } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useFormatContext, useT, useTheme } from '@/hooks';
import { living } from '@/lib/catalog';
import { accessTo } from '@/lib/purchases';
import type { Source, SourceConfig } from '@/lib/records/sources';
import { SOURCE_MEASURES } from '@/lib/sources/measures';
import { openTracker } from '@/operations/open-tracker';
import { openPurchases } from '@/operations/refusals';

type OfferProps = Pick<SourceConfig, 'measure'>;

interface Offer {
  title: string;
  detail: string;
  icon: string;
  color: string;
  taken: boolean;
  onPress(): void;
}

/** A second tracker of one of these would hold the same numbers as the first. */
const CONNECTED_ONCE: Source[] = ['health', 'photos'];

function useOffer(measure: OfferProps['measure']): Offer {
  const { t, catalog } = useFormatContext();
  const { source, icon, color } = SOURCE_MEASURES[measure];
  const existing = living(catalog.records, 'connectedTracker').find(
    ({ sourceConfig }) => sourceConfig.measure === measure && CONNECTED_ONCE.includes(source),
  );
  return {
    title: t(`sources.measures.${measure}.name`),
    detail: t(`sources.measures.${measure}.gives`),
    icon,
    color,
    taken: existing !== undefined,
    onPress() {
      if (existing) openTracker(existing.id);
      else if (accessTo(catalog, 'connected') === 'locked') openPurchases('connected');
      else router.push({ pathname: '/connect/[measure]', params: { measure } });
    },
  };
}

export function OfferRow({ measure }: OfferProps): ReactNode {
  const t = useT();
  const theme = useTheme();
  const { taken, ...offer } = useOffer(measure);
  const badge = taken ? <Chip text={t('sources.added')} icon="checkmark" accent={theme.good} /> : undefined;
  return <ListRow {...offer} stacks trailing={badge} />;
}

export function OfferTile({ measure }: OfferProps): ReactNode {
  const t = useT();
  const theme = useTheme();
  const styles = useStyles();
  const { wide } = useLayout();
  const { title, detail, icon, color, taken, onPress } = useOffer(measure);
  return (
    <Touchable label={null} onPress={onPress} style={[styles.tile, wide && styles.third]}>
      <Row top style={styles.top}>
        <IconTile icon={icon} color={color} size={36} />
        <Icon name={taken ? 'checkmark-circle' : 'add'} color={taken ? theme.good.graphic : theme.faint} />
      </Row>
      <Column>
        <Text variant="strong">{title}</Text>
        <Text variant="fine" tone={taken ? 'good' : 'faint'}>
          {taken ? t('sources.added') : detail}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
    boxShadow: SHADOW.low,
  },
  third: { flexBasis: '30%' },
  top: { justifyContent: 'space-between' },
}));
