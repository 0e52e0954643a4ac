import type { ReactNode } from 'react';

import { Icon, RadioGroup, radioProps, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useT, useTheme } from '@/hooks';
import { CHART_ICONS, CHART_TYPES, type ChartType } from '@/lib/charts/types';

const LONGEST_NAME = 87;

interface TypePickerProps {
  value: ChartType;
  /** One row of icons, where two rows of names would push the chart off the screen. */
  brief: boolean;
  onChange(type: ChartType): void;
}

export function TypePicker({ value, brief, onChange }: TypePickerProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const theme = useTheme();
  const { wide, split, textScale } = useLayout();
  return (
    <RadioGroup label={t('charts.choose.type')} style={[styles.tiles, brief && styles.tight]}>
      {CHART_TYPES.map((type, index) => (
        <Touchable
          key={type}
          label={t(`charts.types.${type}`)}
          {...radioProps(index, CHART_TYPES.indexOf(value))}
          onPress={() => onChange(type)}
          style={[
            styles.tile,
            split && styles.besideIcon,
            !wide && !brief && [styles.inRows, { minWidth: LONGEST_NAME * textScale }],
            type === value && styles.chosen,
          ]}
        >
          <Icon name={CHART_ICONS[type]} size={18} color={type === value ? theme.tint.text : theme.faint} />
          {!brief && (
            <Text variant="label" tone={type === value ? 'tint' : 'supporting'} center>
              {t(`charts.types.${type}`)}
            </Text>
          )}
        </Touchable>
      ))}
    </RadioGroup>
  );
}

const useStyles = themedStyles((theme) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tight: { gap: SPACE.xs, marginVertical: -SPACE.sm },
  tile: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  besideIcon: { flexDirection: 'row', gap: SPACE.sm },
  inRows: { flexBasis: '30%' },
  chosen: { borderColor: theme.tint.graphic, backgroundColor: theme.tint.wash },
}));
