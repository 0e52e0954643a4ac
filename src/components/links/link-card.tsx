import type { ReactNode } from 'react';

import { ScreenOnly } from '@/components/share/screen-only';
import { Card, Column, Icon, IconTile, Row, Text, Touchable } from '@/components/ui';
import { Box } from '@/components/ui/primitives';
import { RADIUS, SPACE } from '@/constants/tokens';
import { grown, useLayout } from '@/context/layout';
import { themedStyles, useFormatContext, useTheme } from '@/hooks';
import { pickColor } from '@/lib/charts/picks';
import { scaleTopOf } from '@/lib/kinds';
import type { ListedLink } from '@/lib/links';
import { contrastRows, linkHeadline } from '@/lib/links/words';
import { isAllOrNothing } from '@/lib/stats/typical';
import { joinParts } from '@/lib/units/format';

/** A figure's letters are about this wide. Both rows get the same room, so that their bars compare. */
const LETTER_WIDTH = 8;

/** One link: what goes with what, and the two averages that show it. */
export function LinkCard({ link, onPress }: { link: ListedLink; onPress(): void }): ReactNode {
  const format = useFormatContext();
  const theme = useTheme();
  const styles = useStyles();
  const { narrow, cramped, textScale } = useLayout();
  const { t } = format;
  const { factor, outcome, contrast } = link;
  const headline = linkHeadline(format, link, contrast);
  const remarks = [
    t(`links.strength.${link.strength}`),
    contrast?.isAdjusted && t('links.adjusted'),
    link.loggedOnly && t('links.loggedOnly'),
  ];
  const remark = remarks.filter(Boolean).join(' · ');
  const rows = contrast ? contrastRows(format, link, contrast) : [];
  const isBare = isAllOrNothing(outcome.tracker) || scaleTopOf(outcome.tracker) !== undefined;
  const figures = rows.map(({ parts }) => (isBare ? parts.figure : joinParts(parts)));
  const figureWidth = Math.max(0, ...figures.map(({ length }) => length + 1)) * LETTER_WIDTH * textScale;
  const colors = [pickColor(theme, factor.tracker, factor.pick), theme.fieldLine];

  return (
    <Touchable
      label={[headline, remark, ...rows.map(({ label, parts }) => `${label}: ${joinParts(parts)}`)].join('. ')}
      role="link"
      accessibilityHint={t('links.opensChart')}
      pressedScale={0.985}
      onPress={onPress}
      style={styles.touchable}
    >
      <Card style={styles.card}>
        <Row gap="md">
          {!cramped && <IconTile icon={factor.tracker.icon} color={factor.tracker.color} />}
          <Column fill>
            <Text variant="strong">{headline}</Text>
            <Text variant="fine">{remark}</Text>
          </Column>
          <ScreenOnly>
            <Icon name="chevron-forward" size={18} color={theme.faint} />
          </ScreenOnly>
        </Row>
        {rows.map(({ label, share }, side) => (
          <Row key={side} wrap={narrow} style={styles.side}>
            <Text variant="fine" tone="supporting" style={narrow ? styles.labelAbove : styles.label}>
              {label}
            </Text>
            <Box style={[styles.track, share === null && styles.unseen]}>
              <Box style={[styles.bar, { width: `${100 * (share ?? 0)}%`, backgroundColor: colors[side] }]} />
            </Box>
            <Text variant="label" tabular style={[styles.figure, { width: figureWidth }]}>
              {figures[side]}
            </Text>
          </Row>
        ))}
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  touchable: { borderRadius: RADIUS.card },
  card: { gap: SPACE.sm + 2 },
  side: { columnGap: SPACE.sm },
  labelAbove: { width: '100%' },
  label: { width: '42%', maxWidth: grown(190) },
  track: { flex: 1, height: 10, borderRadius: RADIUS.round, backgroundColor: theme.inset },
  unseen: { opacity: 0 },
  bar: { height: '100%', borderRadius: RADIUS.round },
  figure: { maxWidth: '40%', textAlign: 'right' },
}));
