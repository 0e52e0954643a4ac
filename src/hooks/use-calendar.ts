import { use } from 'react';

import { CalendarContext } from '@/context/app';
import type { Calendar } from '@/lib/time/periods';

/** Today, which moves on while the app stays open, and the user's day and week starts. */
export const useCalendar = (): Calendar => use(CalendarContext)!;
