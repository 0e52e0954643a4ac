import { useFormatContext } from '@/hooks';
import type { ReadingContext } from '@/lib/capture/draft';
import type { UnitTable } from '@/lib/units/types';

export function useReadingContext(units?: UnitTable): ReadingContext {
  const { t, locale, catalog } = useFormatContext();
  return { t, locale, units: units ?? catalog.units };
}
