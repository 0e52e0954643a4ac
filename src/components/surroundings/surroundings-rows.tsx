import { useState, type ReactNode } from 'react';

import { ExtraFace, ExtraRow } from '@/components/attachments/extra-row';
import type { Extras } from '@/components/attachments/use-extras';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { openPurchases } from '@/context/refusals';
import { useSurroundings } from '@/context/surroundings';
import { useLayout } from '@/hooks/use-layout';
import { useWording } from '@/hooks/use-wording';
import { withoutAny } from '@/lib/attachments/changes';
import { describeCoordinates } from '@/lib/map/words';
import { accessTo } from '@/lib/purchases';
import type { Surrounding } from '@/lib/surroundings/rules';

import { skyIcon, useWeatherWords } from './use-weather-words';
import { WeatherSheet } from './weather-sheet';

/** The place, calendar events and weather of an entry or a check-in. Each can be removed, and weather typed. */
export function SurroundingsRows({ extras }: { extras: Extras }): ReactNode {
  const wording = useWording();
  const { t, catalog } = wording;
  const { describe } = useWeatherWords();
  const { dense } = useLayout();
  const { ownerId, stored, draft, place, weather, calendarNote } = extras;
  const [typing, setTyping] = useState(false);
  const isAwaited = useSurroundings(({ waiting }) =>
    waiting.some(({ owner, wanted }) => owner.id === ownerId && wanted.includes('weather')),
  );

  const remove = (what: Surrounding): void => draft.change((changes) => withoutAny(changes, stored, what));
  const isPaidFor = stored.weather.length + stored.calendarNote.length > 0;
  const access = isPaidFor ? 'owned' : accessTo(catalog, 'attachments');
  const typeWeather = (): void => (access === 'locked' ? openPurchases('attachments') : setTyping(true));

  return (
    <Column gap="sm">
      {place && (
        <ExtraRow kind="place" onRemove={() => remove('place')}>
          <ExtraFace
            icon="location"
            title={describeCoordinates(wording, place)}
            detail={t('attachments.kinds.place')}
          />
        </ExtraRow>
      )}
      {calendarNote && (
        <ExtraRow kind="calendarNote" onRemove={() => remove('calendarNote')}>
          <ExtraFace
            icon="calendar"
            title={calendarNote.titles.join(' · ')}
            detail={t('attachments.kinds.calendarNote')}
          />
        </ExtraRow>
      )}
      {weather || isAwaited ? (
        <ExtraRow kind="weather" onRemove={weather && (() => remove('weather'))}>
          <ExtraFace
            icon={weather ? skyIcon(weather.symbol) : 'time-outline'}
            title={weather ? describe(weather) : t('surroundings.awaited')}
            detail={t(weather ? 'attachments.kinds.weather' : 'surroundings.awaitedDetail')}
            onPress={typeWeather}
          />
        </ExtraRow>
      ) : (
        <Button
          size={dense ? 'medium' : 'small'}
          icon="partly-sunny-outline"
          label={t('surroundings.addWeather')}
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
