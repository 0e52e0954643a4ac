import type { ReactNode } from 'react';

import { Button, EmptyState, Fab, ListCard, PAST_ICON, Screen } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/context/language';
import { useLayout } from '@/context/layout';
import { useFormatContext, useLiveQuery } from '@/hooks';
import { activeRules, allRules, type Rule } from '@/lib/automations/rules';
import { MOST_TIMES } from '@/lib/automations/schedule';
import { isLoggable } from '@/lib/kinds';
import { accessTo } from '@/lib/purchases';
import { openNewRule } from '@/operations/automations';
import { openNewTracker } from '@/operations/navigation';
import { upcomingQuery } from '@/queries/automations';

import { FAMILIES, familyOf, useWhereItRuns } from './families';
import { RuleBanners } from './rule-banners';
import { RuleRow } from './rule-row';

function RuleList({ rules }: { rules: readonly Rule[] }): ReactNode {
  const { t, catalog } = useFormatContext();
  const whereItRuns = useWhereItRuns();
  const active = activeRules(catalog);
  // Look far enough ahead to skip every reminder of a day that is already logged.
  const upcoming = useLiveQuery(upcomingQuery(active, MOST_TIMES + 1, useLocale())).last?.data;
  return (
    <>
      <RuleBanners active={active} />
      {FAMILIES.map((family) => {
        const own = rules.filter(({ trigger }) => familyOf(trigger) === family);
        return (
          own.length > 0 && (
            <Section key={family} title={t(`automations.families.${family}`)} note={whereItRuns(family)}>
              <ListCard inset={PAST_ICON}>
                {own.map((rule) => (
                  <RuleRow key={rule.id} rule={rule} next={upcoming?.find((one) => one.rule.id === rule.id)?.moment} />
                ))}
              </ListCard>
            </Section>
          )
        );
      })}
    </>
  );
}

export function AutomationsScreen(): ReactNode {
  const { t, catalog } = useFormatContext();
  const { wide } = useLayout();
  const rules = allRules(catalog);
  const hasRules = rules.length > 0;
  const access = accessTo(catalog, 'automations');
  const add = { label: t('automations.form.add'), onPress: () => openNewRule(catalog) };
  const summary = [
    hasRules && t('automations.list.summary', { on: rules.filter((rule) => rule.enabled).length, total: rules.length }),
    access !== 'owned' && t(`automations.list.${access}`),
  ];

  return (
    <Screen
      title={t('common.pages.automations')}
      summary={summary.filter(Boolean).join(' · ') || undefined}
      back={wide ? undefined : '/'}
      actions={hasRules && wide && <Button kind="main" icon="add" {...add} />}
      floating={hasRules && !wide && <Fab {...add} />}
    >
      {hasRules ? (
        <RuleList rules={rules} />
      ) : (
        <EmptyState icon="flash-outline" title={t('automations.list.empty')} text={t('automations.list.emptyText')}>
          {catalog.trackers.some(isLoggable) ? (
            <Button kind="main" icon="add" {...add} />
          ) : (
            <Button kind="main" label={t('automations.list.trackerFirst')} onPress={() => openNewTracker(catalog)} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
