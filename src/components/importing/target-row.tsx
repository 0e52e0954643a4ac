import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, IconTile, Row, Text, Touchable, type Tone } from '@/components/ui';
import { Switch } from '@/components/ui/switch';
import { NAMED_COLORS } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useFormatContext } from '@/hooks';
import { hasSetting } from '@/lib/kinds';
import type { FormatContext } from '@/lib/text/format-context';
import { nameKey } from '@/lib/text/names';
import { describeUnit } from '@/lib/units/describe';
import { describeValue } from '@/transfer/import/describe';
import type { Outcome } from '@/transfer/import/outcome';
import { unitOfTarget, type Target } from '@/transfer/import/trackers/targets';

import { describeDays } from './days';

interface TargetRowProps {
  target: Target;
  outcome: Outcome;
  included: boolean;
  onInclude(included: boolean): void;
  onEdit(): void;
}

const TONES = { new: 'tint', matched: 'good', pastLimit: 'warning', leftOut: 'faint' } satisfies Record<string, Tone>;

function kindFacts(format: FormatContext, target: Target): string[] {
  const { t } = format;
  const { tracker, profile } = target;
  const { name } = profile.series;
  return [
    t(tracker.meter ? 'importing.target.meter' : `common.kinds.${tracker.kind}`),
    describeUnit(format, unitOfTarget(target))?.short ?? '',
    hasSetting(tracker, 'aggregation') && !tracker.meter ? t(`editor.facts.${tracker.aggregation}`) : '',
    nameKey(name).includes(nameKey(tracker.name)) ? '' : t('importing.target.from', { name }),
  ];
}

function countFacts(
  { t, locale }: FormatContext,
  { profile }: Target,
  { added, corrected, known, refused, days }: Outcome,
): string[] {
  if (!days) return [t('importing.target.values', { count: profile.cells })];
  return [
    added + refused > 0 ? t('common.entries', { count: added + refused }) : '',
    corrected > 0 ? t('importing.summary.corrected', { count: corrected }) : '',
    known > 0 ? t('importing.summary.known', { count: known }) : '',
    describeDays(days, locale),
  ];
}

const joined = (facts: string[]): string => facts.filter(Boolean).join(' · ');

export function TargetRow({ target, outcome, included, onInclude, onEdit }: TargetRowProps): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const { tracker } = target;
  const state = !included ? 'leftOut' : outcome.refused > 0 ? 'pastLimit' : target.isNew ? 'new' : 'matched';
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable label={null} aria-haspopup="dialog" pressedScale={0.985} onPress={onEdit} style={styles.facts}>
        <IconTile icon={tracker.icon} color={included ? tracker.color : NAMED_COLORS.gray} />
        <Column fill>
          <Row gap="xs">
            <Text variant="strong" tone={included ? 'text' : 'faint'} style={styles.name}>
              {tracker.name}
            </Text>
            <Icon name="chevron-down" size={14} />
          </Row>
          <Text variant="fine">
            <Text variant="fine" tone={TONES[state]}>
              {t(`importing.target.${state}`)}
            </Text>
            {` · ${joined(kindFacts(format, target))}`}
          </Text>
          <Text variant="fine">{joined(countFacts(format, target, outcome))}</Text>
          {outcome.samples.length > 0 && (
            <Text variant="small" numberOfLines={2}>
              {joined(outcome.samples.map((row) => describeValue(row, format)))}
            </Text>
          )}
        </Column>
      </Touchable>
      <Switch
        label={t('importing.target.include', { name: target.profile.series.name })}
        value={included}
        onChange={onInclude}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -SPACE.md, marginRight: -SPACE.sm },
  facts: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.control,
  },
  name: { flexShrink: 1 },
});
