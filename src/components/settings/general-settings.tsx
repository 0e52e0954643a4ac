import type { ReactNode } from 'react';

import { changeSetting } from '@/actions/settings';
import { DesktopSettings } from '@/components/desktop/desktop-settings';
import { InstallSettings } from '@/components/install/install-settings';
import { Card } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { useApp } from '@/context/app';
import { useLocale } from '@/context/language';
import { useCatalog, useT } from '@/hooks';
import { DAY_START, LATEST_DAY_START, settingValue, WEEK_START, type Setting } from '@/lib/catalog/settings';
import { capitalised } from '@/lib/text/letters';
import { MINUTE } from '@/lib/time/days';
import { formatTime, formatWeekday } from '@/lib/time/format';
import { perform } from '@/operations/perform';

const DAY_STARTS = Array.from({ length: LATEST_DAY_START / 60 + 1 }, (_, hour) => hour * 60);
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function GeneralSettings(): ReactNode {
  const t = useT();
  const app = useApp();
  const locale = useLocale();
  const catalog = useCatalog();

  function change<Value>(setting: Setting<Value>, value: Value): void {
    void perform(app, { name: { key: 'settings.change' }, write: (tx) => changeSetting(tx, setting, value) });
  }

  return (
    <>
      <Section title={t('settings.general.calendar')}>
        <Card>
          <SelectField
            label={t('settings.general.dayStart')}
            hint={t('settings.general.dayStartHint')}
            choices={DAY_STARTS.map((value) => ({
              value,
              label:
                value === 0 ? t('settings.general.midnight') : formatTime({ at: value * MINUTE, utcOffset: 0 }, locale),
            }))}
            value={catalog.dayStart}
            onChange={(minutes) => change(DAY_START, minutes)}
          />
          <SelectField
            label={t('settings.general.weekStart')}
            choices={[
              {
                value: null,
                label: t('settings.general.byRegion', { day: formatWeekday(locale.firstWeekday, 'weekday', locale) }),
              },
              ...WEEKDAYS.map((value) => ({ value, label: capitalised(formatWeekday(value, 'weekday', locale)) })),
            ]}
            value={settingValue(catalog.records, WEEK_START)}
            onChange={(weekday) => change(WEEK_START, weekday)}
          />
        </Card>
      </Section>
      <DesktopSettings />
      {app.services.installation && <InstallSettings installation={app.services.installation} />}
    </>
  );
}
