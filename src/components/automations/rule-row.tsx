import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ContextMenu } from '@/components/menus/context-menu';
import { Row, Text, Touchable } from '@/components/ui';
import { Switch } from '@/components/ui/switch';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useFormatContext, useLastFired } from '@/hooks';
import { fenceIdOf, fencesToWatch } from '@/lib/automations/places';
import { ruleTrouble, type Rule } from '@/lib/automations/rules';
import { describeRule } from '@/lib/automations/words';
import type { Catalog } from '@/lib/catalog';
import type { Message } from '@/lib/text/problem';
import { momentAt, type Moment } from '@/lib/time/days';
import { isFuture } from '@/lib/time/future';
import { openRule, switchRuleOperation } from '@/operations/automations';
import { perform } from '@/operations/perform';

import { RuleSentence } from './rule-sentence';
import { useDayAndTime } from './use-day-and-time';

function fenceTrouble(catalog: Catalog, { enabled, place }: Rule, limit: number | undefined): Message | undefined {
  if (!enabled || !place || limit === undefined) return undefined;
  const isWatched = fencesToWatch(catalog, limit).some(({ id }) => id === fenceIdOf(place));
  return isWatched ? undefined : { key: 'automations.trouble.tooManyPlaces', params: { limit } };
}

export function RuleRow({ rule, next }: { rule: Rule; next: Moment | undefined }): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const dayAndTime = useDayAndTime();
  const { t, catalog, locale } = format;
  const { geofences, clock } = app.services;
  const trouble = ruleTrouble(catalog, rule, locale) ?? fenceTrouble(catalog, rule, geofences?.limit);
  const lastAt = useLastFired(rule.id);
  // A device with a fast clock may have been the last to fire it.
  const isMisdated = isFuture(lastAt ?? 0, clock);
  const last = lastAt && t('automations.list.last', { when: dayAndTime(momentAt(lastAt, clock)) });

  return (
    <ContextMenu kind="onAutomation" target={{ automationId: rule.id }} style={styles.row}>
      <Touchable label={null} pressedScale={0.985} onPress={() => openRule(rule.id)} style={styles.words}>
        <RuleSentence rule={rule}>
          <Row wrap style={styles.facts}>
            {next && !trouble && (
              <Text variant="fine" tone="tint">
                {t('automations.list.next', { when: dayAndTime(next) })}
              </Text>
            )}
            {!isMisdated && <Text variant="fine">{last || t('automations.list.never')}</Text>}
          </Row>
          {trouble && (
            <Text variant="fine" tone="warning">
              {t('automations.trouble.paused', { reason: t(trouble.key, trouble.params) })}
            </Text>
          )}
        </RuleSentence>
      </Touchable>
      <Switch
        label={describeRule(format, rule)}
        value={rule.enabled}
        onChange={(enabled) => void perform(app, switchRuleOperation(rule.id, enabled))}
      />
    </ContextMenu>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  facts: { columnGap: SPACE.md },
  // Reaches into the card's padding, so that its hover shade has room.
  words: { flex: 1, padding: SPACE.md, paddingRight: SPACE.xs, marginLeft: -SPACE.md, borderRadius: RADIUS.control },
});
