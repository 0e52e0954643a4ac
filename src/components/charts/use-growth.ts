import { useLayout } from '@/context/layout';
import { useInPicture } from '@/context/pictures';
import { NARROWEST_DRAWING } from '@/lib/charts/labels';
import { clamp } from '@/lib/numbers/clamp';

/** How much large text magnifies a chart or a map of this width. The system leaves SVG text alone. */
export function useGrowth(width: number): number {
  const { textScale } = useLayout();
  return useInPicture() ? 1 : clamp(width / NARROWEST_DRAWING, 1, textScale);
}
