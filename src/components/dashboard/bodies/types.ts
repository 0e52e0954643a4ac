import type { ShownCard } from '@/lib/dashboard/cards';
import type { Period } from '@/lib/time/periods';

export interface CardBodyProps {
  card: ShownCard;
  /** The page's. */
  period: Period;
  /** The room inside the card. A face may turn out taller, and then its row grows. */
  width: number;
  height: number;
  /** In a preview or a shared image, where nothing can be pressed. */
  still: boolean;
}
