import type { Catalog } from '@/lib/catalog/types';
import type { ShownCard } from '@/lib/dashboard/cards';
import type { Calendar, Period } from '@/lib/time/periods';

export interface CardBodyProps {
  card: ShownCard;
  /** The page's. */
  period: Period;
  /** The room inside the card. Its body may turn out taller, and then its row grows. */
  width: number;
  height: number;
  /** In a preview or a shared image, where nothing can be pressed. */
  still: boolean;
}

/** What the cards of a dashboard have in common. */
export interface CardPage {
  catalog: Catalog;
  calendar: Calendar;
  period: Period;
}
