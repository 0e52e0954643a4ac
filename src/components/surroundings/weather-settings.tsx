import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { notify } from '@/context/notices';
import { setPreference, usePreference } from '@/context/preferences';
import { WEATHER_SOURCE, WEATHER_UNIT } from '@/context/weather-preferences';
import { useT } from '@/hooks/use-t';
import { hostOf } from '@/lib/sources/address';
import { describePath } from '@/lib/sources/fields';
import type { TemperatureUnit } from '@/lib/surroundings/weather';

import { AddressForm } from './address-form';
import { useWeatherWords } from './use-weather-words';

const SHOWN_UNITS: TemperatureUnit[] = ['celsius', 'fahrenheit'];

export function WeatherSettings(): ReactNode {
  const t = useT();
  const source = usePreference(WEATHER_SOURCE);
  const { unit, symbolOf } = useWeatherWords();
  const [changing, setChanging] = useState(false);

  const remove = (): void => {
    setPreference(WEATHER_SOURCE, null);
    notify({
      text: t('surroundings.source.removed'),
      action: { label: t('common.undo'), run: () => setPreference(WEATHER_SOURCE, source) },
    });
  };

  return (
    <>
      <Section title={t('surroundings.source.title')} note={t('surroundings.source.privacy')}>
        {source && !changing ? (
          <Card>
            <ListRow
              icon="partly-sunny"
              title={hostOf(source.address)}
              detail={`${describePath(source.temperature)} · ${symbolOf(source.unit)}`}
            />
            <Text tone="supporting">{t('surroundings.source.inUse')}</Text>
            <Row gap="sm" wrap>
              <Button icon="create-outline" label={t('surroundings.source.change')} onPress={() => setChanging(true)} />
              <Button kind="warn" icon="trash-outline" label={t('surroundings.source.remove')} onPress={remove} />
            </Row>
          </Card>
        ) : (
          <Card>
            <Text tone="supporting">{t('surroundings.source.intro')}</Text>
            <AddressForm onSaved={() => setChanging(false)} />
            {changing && <Button label={t('common.cancel')} onPress={() => setChanging(false)} />}
          </Card>
        )}
      </Section>
      <Section title={t('surroundings.showIn')}>
        <Card>
          <Segmented
            label={t('surroundings.showIn')}
            choices={SHOWN_UNITS.map((value) => ({ value, label: symbolOf(value) }))}
            value={unit}
            onChange={(chosen) => setPreference(WEATHER_UNIT, chosen)}
          />
        </Card>
      </Section>
    </>
  );
}
