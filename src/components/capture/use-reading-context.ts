import { useWording } from '@/hooks/use-wording';
import type { ReadingContext } from '@/lib/capture/draft';
import type { UnitTable } from '@/lib/units/types';

export function useReadingContext(units?: UnitTable): ReadingContext {
  const { t, locale, catalog } = useWording();
  return { t, locale, units: units ?? catalog.units };
}
