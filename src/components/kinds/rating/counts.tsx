import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useFormatContext, useLiveQuery, useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { starsOf } from '@/lib/catalog/values';
import { NO_NUMBER } from '@/lib/entries/describe';
import { STARS } from '@/lib/kinds/rating';
import { formatNumber } from '@/lib/numbers/format';
import type { DayRange } from '@/lib/time/days';
import { binsQuery } from '@/queries/charts';

export function RatingCounts({ tracker, range }: { tracker: Tracker; range: DayRange }): ReactNode {
  const { t, locale } = useFormatContext();
  const styles = useStyles();
  const theme = useTheme();
  const binning = { start: 1, step: 1, count: STARS.most };
  const { last, error } = useLiveQuery(binsQuery(tracker, range, binning));
  const bins = error ? undefined : last?.data;
  // Ratings from a longer scale are counted as what they are.
  const stars = Math.max(starsOf(tracker), ...(bins ?? []).map(({ index }) => index + 1));
  return (
    <Row wrap gap="sm">
      {Array.from({ length: stars }, (_, index) => {
        const given = bins?.find((bin) => bin.index === index)?.count ?? 0;
        const times = bins ? formatNumber(given, locale) : NO_NUMBER.figure;
        const label = `${t('editor.facts.stars', { count: index + 1 })}: ${times}`;
        return (
          <View key={index} accessible role="img" aria-label={label} style={styles.count}>
            <Text variant="strong" tone={given ? 'text' : 'faint'}>
              {times}
            </Text>
            <Row style={styles.stars}>
              <Text variant="fine">{index + 1}</Text>
              <Icon name="star" size={11} color={theme.accent(tracker.color).graphic} />
            </Row>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  count: {
    flexGrow: 1,
    minWidth: 44,
    maxWidth: 96,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: theme.inset,
  },
  stars: { gap: 2 },
}));
