import type { ReactNode } from 'react';

import { ChartTable } from '@/components/charts/chart-table';
import { useCalendar, useFormatContext } from '@/hooks';
import type { Reading } from '@/lib/charts/model';
import { cityName, cityNear, type City } from '@/lib/map/cities';
import type { Spot } from '@/lib/map/markers';
import { describeCoordinates } from '@/lib/map/words';
import { formatNumber } from '@/lib/numbers/format';
import { describeDay } from '@/lib/time/describe';

interface AreaTableProps {
  areas: readonly Spot[];
  cities: readonly City[];
  label: string;
  compact: boolean;
}

export function AreaTable({ areas, cities, label, compact }: AreaTableProps): ReactNode {
  const format = useFormatContext();
  const { t, locale } = format;
  const { today } = useCalendar();

  const reading = (index: number): Reading => {
    const area = areas[index];
    const [city, coordinates] = [cityNear(cities, area), describeCoordinates(format, area)];
    return {
      label: city ? cityName(city, locale.language) : coordinates,
      remark: city && coordinates,
      values: [formatNumber(area.entries, locale), describeDay(format, area.lastDay, today)],
    };
  };
  const columns = [t('map.columns.near'), t('map.columns.entries'), t('map.columns.latest')];
  return (
    <ChartTable model={{ columns, readingCount: areas.length, reading }} label={label} pageSize={compact ? 4 : 20} />
  );
}
