import { useState, type ReactNode } from 'react';

import { ExtraContent, ExtraRow } from '@/components/attachments/extra-row';
import type { Extras } from '@/components/attachments/use-extras';
import { Button, Column } from '@/components/ui';
import { useAutoCapture } from '@/context/auto-capture';
import { useLayout } from '@/context/layout';
import { useFormatContext } from '@/hooks';
import { withoutAny } from '@/lib/attachments/changes';
import type { AutoCapture } from '@/lib/auto-capture/rules';
import { describeCoordinates } from '@/lib/map/words';
import { accessTo } from '@/lib/purchases';
import { openPurchases } from '@/operations/refusals';

import { skyIcon, useWeatherWords } from './use-weather-words';
import { WeatherSheet } from './weather-sheet';

/** The place, calendar events and weather of an entry or a check-in. Each can be removed, and weather typed. */
export function AutoCaptureRows({ extras }: { extras: Extras }): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  const { describe } = useWeatherWords();
  const { dense } = useLayout();
  const { ownerId, stored, draft, place, weather, calendarNote } = extras;
  const [typing, setTyping] = useState(false);
  const isAwaited = useAutoCapture(({ waiting }) =>
    waiting.some(({ owner, wanted }) => owner.id === ownerId && wanted.includes('weather')),
  );

  const remove = (what: AutoCapture): void => draft.change((changes) => withoutAny(changes, stored, what));
  const isPaidFor = stored.weather.length + stored.calendarNote.length > 0;
  const access = isPaidFor ? 'owned' : accessTo(catalog, 'attachments');
  const typeWeather = (): void => (access === 'locked' ? openPurchases('attachments') : setTyping(true));

  return (
    <Column gap="sm">
      {place && (
        <ExtraRow kind="place" onRemove={() => remove('place')}>
          <ExtraContent
            icon="location"
            title={describeCoordinates(format, place)}
            detail={t('attachments.kinds.place')}
          />
        </ExtraRow>
      )}
      {calendarNote && (
        <ExtraRow kind="calendarNote" onRemove={() => remove('calendarNote')}>
          <ExtraContent
            icon="calendar"
            title={calendarNote.titles.join(' · ')}
            detail={t('attachments.kinds.calendarNote')}
          />
        </ExtraRow>
      )}
      {weather || isAwaited ? (
        <ExtraRow kind="weather" onRemove={weather && (() => remove('weather'))}>
          <ExtraContent
            icon={weather ? skyIcon(weather.symbol) : 'time-outline'}
            title={weather ? describe(weather) : t('autoCapture.awaited')}
            detail={t(weather ? 'attachments.kinds.weather' : 'autoCapture.awaitedDetail')}
            onPress={typeWeather}
          />
        </ExtraRow>
      ) : (
        <Button
          size={dense ? 'medium' : 'small'}
          icon="partly-sunny-outline"
          label={t('autoCapture.addWeather')}
          onPress={typeWeather}
        />
      )}
      {typing && (
        <WeatherSheet
          initial={weather}
          spendsTry={access === 'freeTry'}
          onDone={(typed) => draft.change((changes) => ({ ...changes, weather: typed }))}
          onClose={() => setTyping(false)}
        />
      )}
    </Column>
  );
}
