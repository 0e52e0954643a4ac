import { useState, type ReactNode } from 'react';

import { Button, Chip, Row, Text } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useFormatContext, useTheme } from '@/hooks';
import type { Weather } from '@/lib/attachments/extras';
import { SKIES } from '@/lib/auto-capture/skies';
import { AIR_RANGE, isAirTemperature } from '@/lib/auto-capture/weather';
import { amountIn } from '@/lib/catalog/values';
import { editableNumber } from '@/lib/numbers/format';
import type { Message } from '@/lib/text/problem';
import { readAmount } from '@/lib/units/read-amount';

import { skyIcon, useWeatherWords } from './use-weather-words';

interface WeatherSheetProps {
  initial: Weather | undefined;
  spendsTry: boolean;
  onDone(weather: Weather): void;
  onClose(): void;
}

/** A form for entering the weather manually. */
export function WeatherSheet({ initial, spendsTry, onDone, onClose }: WeatherSheetProps): ReactNode {
  const { t, locale, catalog } = useFormatContext();
  const theme = useTheme();
  const { unit, symbolOf, degrees, describe } = useWeatherWords();
  const opened = initial ? editableNumber(degrees(initial.tempC), locale) : '';
  const [typed, setTyped] = useState(opened);
  const [symbol, setSymbol] = useState(initial?.symbol ?? null);
  const [error, setError] = useState<Message>();

  const finish = (): void => {
    const reading = readAmount(typed, { units: catalog.units, unit: catalog.units.get(unit), locale });
    const read = reading.status === 'read' ? amountIn(catalog, reading.amount, 'celsius') : null;
    // What is shown is rounded, so a temperature that wasn't retyped stays as it was.
    const tempC = initial && typed === opened ? initial.tempC : read;
    if (tempC === null || !isAirTemperature(tempC)) {
      const [min, max] = [AIR_RANGE.min, AIR_RANGE.max].map((limit) => describe({ tempC: limit, symbol: null }));
      return setError({ key: 'autoCapture.outOfRange', params: { min, max } });
    }
    if (tempC !== initial?.tempC || symbol !== initial.symbol) onDone({ tempC, symbol });
    onClose();
  };

  return (
    <Sheet
      title={t('attachments.kinds.weather')}
      subtitle={spendsTry ? t('autoCapture.spendsTry') : undefined}
      width={440}
      onClose={onClose}
      onSubmit={finish}
      footer={<Button kind="main" size="large" label={t('common.done')} onPress={finish} />}
    >
      <TextField
        label={t('autoCapture.temperature')}
        // The decimal keypad has no minus sign.
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        trailing={<Text tone="supporting">{symbolOf(unit)}</Text>}
        value={typed}
        error={error}
        onChangeText={(changed) => {
          setTyped(changed);
          setError(undefined);
        }}
        onSubmitEditing={finish}
      />
      <Field label={t('autoCapture.sky')}>
        <Row gap="sm" wrap role="group" aria-label={t('autoCapture.sky')}>
          {SKIES.map((sky) => (
            <Chip
              key={sky}
              role="checkbox"
              aria-checked={sky === symbol}
              icon={skyIcon(sky)}
              trailingIcon={sky === symbol ? 'checkmark' : undefined}
              text={t(`autoCapture.skies.${sky}`)}
              accent={sky === symbol ? theme.tint : undefined}
              onPress={() => setSymbol(sky === symbol ? null : sky)}
            />
          ))}
        </Row>
      </Field>
    </Sheet>
  );
}
