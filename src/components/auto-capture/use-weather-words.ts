import type { IconName } from '@/constants/icons';
import { usePreference, WEATHER_UNIT } from '@/context/preferences';
import { useFormatContext } from '@/hooks';
import type { Weather } from '@/lib/attachments/extras';
import { knownSky, type Sky } from '@/lib/auto-capture/skies';
import { convertTemperature, type TemperatureUnit } from '@/lib/auto-capture/weather';
import { plainNumber } from '@/lib/numbers/format';
import { formatAmount, unitLabel } from '@/lib/units/format';

const SKY_ICONS: Record<Sky, IconName> = {
  clear: 'sunny',
  partlyCloudy: 'partly-sunny',
  cloudy: 'cloudy',
  fog: 'reorder-three',
  rain: 'rainy',
  snow: 'snow',
  storm: 'thunderstorm',
};

export function skyIcon(symbol: string | null): IconName {
  const sky = knownSky(symbol);
  return sky ? SKY_ICONS[sky] : 'thermometer';
}

interface WeatherWords {
  /** What this device shows temperatures in. */
  unit: TemperatureUnit;
  symbolOf(unit: TemperatureUnit): string;
  /** In that unit, to a tenth of a degree. */
  degrees(tempC: number): number;
  /** "18.5 °C · Rain" */
  describe(weather: Weather): string;
}

export function useWeatherWords(): WeatherWords {
  const { t, locale, catalog } = useFormatContext();
  const usual = catalog.units.get('fahrenheit')?.regions.includes(locale.region) ? 'fahrenheit' : 'celsius';
  const unit = usePreference(WEATHER_UNIT) ?? usual;
  const degrees = (tempC: number): number => Number(plainNumber(convertTemperature(tempC, 'celsius', unit), 1));
  return {
    unit,
    degrees,
    symbolOf: (id) => unitLabel(catalog.units.get(id)!, locale),
    describe({ tempC, symbol }) {
      const [temperature, sky] = [formatAmount(degrees(tempC), catalog.units.get(unit), locale), knownSky(symbol)];
      return sky ? `${temperature} · ${t(`autoCapture.skies.${sky}`)}` : temperature;
    },
  };
}
