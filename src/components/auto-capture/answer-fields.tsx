import { useState, type ReactNode } from 'react';

import { FieldPicker } from '@/components/sources/field-picker';
import { Banner, Button } from '@/components/ui';
import { FieldError } from '@/components/ui/field';
import { SegmentedField } from '@/components/ui/segmented-field';
import { SwitchRow } from '@/components/ui/switch';
import { asProblem } from '@/context/notices';
import { useT } from '@/hooks';
import type { Weather } from '@/lib/attachments/extras';
import { TEMPERATURE_UNITS, weatherIn, type WeatherConfig } from '@/lib/auto-capture/weather';
import type { Message } from '@/lib/text/problem';

import { skyIcon, useWeatherWords } from './use-weather-words';

type SourceFields = Omit<WeatherConfig, 'address'>;

interface AnswerFieldsProps {
  answer: unknown;
  saved: SourceFields | null;
  /** The preview's caption. */
  note: string;
  onSave(fields: SourceFields): void;
}

function preview(answer: unknown, fields: SourceFields | null): { weather?: Weather; problem?: Message } {
  try {
    return fields ? { weather: weatherIn(answer, fields) } : {};
  } catch (error) {
    return { problem: asProblem(error) };
  }
}

export function AnswerFields({ answer, saved, note, onSave }: AnswerFieldsProps): ReactNode {
  const t = useT();
  const { describe, symbolOf } = useWeatherWords();
  const [temperature, setTemperature] = useState(saved?.temperature ?? null);
  const [unit, setUnit] = useState(saved?.unit ?? 'celsius');
  const [conditions, setConditions] = useState(saved?.conditions ?? null);
  const [readsSky, setReadsSky] = useState(conditions !== null);
  const fields = temperature && { temperature, unit, conditions: readsSky ? conditions : null };
  const { weather, problem } = preview(answer, fields);

  return (
    <>
      <FieldPicker
        label={t('autoCapture.source.temperature')}
        tree={answer}
        value={temperature}
        onChange={setTemperature}
      />
      <SegmentedField
        label={t('autoCapture.source.unit')}
        choices={TEMPERATURE_UNITS.map((value) => ({ value, label: symbolOf(value) }))}
        value={unit}
        onChange={setUnit}
      />
      <SwitchRow
        label={t('autoCapture.source.readsSky')}
        detail={t('autoCapture.source.skyHint')}
        value={readsSky}
        onChange={setReadsSky}
      />
      {readsSky && (
        <FieldPicker
          accepts="any"
          label={t('autoCapture.source.conditions')}
          tree={answer}
          value={conditions}
          onChange={setConditions}
        />
      )}
      <FieldError error={problem} />
      {weather && <Banner tone="good" icon={skyIcon(weather.symbol)} title={describe(weather)} text={note} />}
      <Button
        kind="main"
        icon="checkmark"
        label={t('autoCapture.source.save')}
        disabled={!weather}
        onPress={() => fields && onSave(fields)}
      />
    </>
  );
}
