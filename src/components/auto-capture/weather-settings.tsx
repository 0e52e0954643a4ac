import { useState, type ReactNode } from 'react';

import { Button, Card, Row, Segmented, Text } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { notify } from '@/context/notices';
import { setPreference, usePreference, WEATHER_CONFIG, WEATHER_UNIT } from '@/context/preferences';
import { useT } from '@/hooks';
import type { TemperatureUnit } from '@/lib/auto-capture/weather';
import { hostOf } from '@/lib/sources/address';
import { describePath } from '@/lib/sources/fields';

import { AddressForm } from './address-form';
import { useWeatherWords } from './use-weather-words';

const SHOWN_UNITS: TemperatureUnit[] = ['celsius', 'fahrenheit'];

export function WeatherSettings(): ReactNode {
  const t = useT();
  const config = usePreference(WEATHER_CONFIG);
  const { unit, symbolOf } = useWeatherWords();
  const [changing, setChanging] = useState(false);

  const remove = (): void => {
    setPreference(WEATHER_CONFIG, null);
    notify({
      text: t('autoCapture.source.removed'),
      action: { label: t('common.undo'), run: () => setPreference(WEATHER_CONFIG, config) },
    });
  };

  return (
    <>
      <Section title={t('autoCapture.source.title')} note={t('autoCapture.source.privacy')}>
        {config && !changing ? (
          <Card>
            <ListRow
              icon="partly-sunny"
              title={hostOf(config.address)}
              detail={`${describePath(config.temperature)} · ${symbolOf(config.unit)}`}
            />
            <Text tone="supporting">{t('autoCapture.source.inUse')}</Text>
            <Row gap="sm" wrap>
              <Button icon="create-outline" label={t('autoCapture.source.change')} onPress={() => setChanging(true)} />
              <Button kind="warn" icon="trash-outline" label={t('autoCapture.source.remove')} onPress={remove} />
            </Row>
          </Card>
        ) : (
          <Card>
            <Text tone="supporting">{t('autoCapture.source.intro')}</Text>
            <AddressForm onSaved={() => setChanging(false)} />
            {changing && <Button label={t('common.cancel')} onPress={() => setChanging(false)} />}
          </Card>
        )}
      </Section>
      <Section title={t('autoCapture.showIn')}>
        <Card>
          <Segmented
            label={t('autoCapture.showIn')}
            choices={SHOWN_UNITS.map((value) => ({ value, label: symbolOf(value) }))}
            value={unit}
            onChange={(chosen) => setPreference(WEATHER_UNIT, chosen)}
          />
        </Card>
      </Section>
    </>
  );
}
