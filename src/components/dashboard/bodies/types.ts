import type { Catalog } from '@/lib/catalog/types';
import type { ShownCard } from '@/lib/dashboard/cards';
import type { Calendar, Period } from '@/lib/time/periods';

export interface CardBodyProps {
  card: ShownCard;
  /** The dashboard's selected period. */
  period: Period;
  /** The space inside the card. If the body needs more height, its row grows. */
  width: number;
  height: number;
  /** In a preview or a shared image, where nothing can be pressed. */
  still: boolean;
}

export interface CardPage {
  catalog: Catalog;
  calendar: Calendar;
  period: Period;
}
