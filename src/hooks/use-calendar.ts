import { createContext, use } from 'react';

import type { Calendar } from '@/lib/time/periods';

export const CalendarContext = createContext<Calendar | null>(null);

/** Today, which moves on while the app stays open, and the user's day and week starts. */
export const useCalendar = (): Calendar => use(CalendarContext)!;
