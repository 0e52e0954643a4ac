import { key, openMenuOf, press, pressNamed, type } from '../steps/input';
import { until } from '../steps/looking';
import type { Stops } from '../types';

/** Today, other days, and setting goals and schedules. */
export const DAYS: Stops = {
  today: ['/today'],
  'today-earlier': ['/today', key(','), until('common.yesterday')],
  'today-long-ago': ['/today?day=2001-02-03'],
  'today-calendar': ['/today', press('today.calendar')],
  'today-menu': ['/today', openMenuOf('Water'), until('goals.skip.command')],
  pause: ['/pause?tracker=:water'],
  'new-on-weekdays': ['/new-tracker?line=Guitar on weekdays', pressNamed('(Days|Días), .*')],
  'new-with-interval': ['/new-tracker?line=Flea treatment every 3 months', pressNamed('(Days|Días), .*')],
  'new-target': ['/new-tracker?line=Save $5000 by December', pressNamed('(Goal|Meta), .*')],
  'new-range': ['/new-tracker?line=Rest 7-9 hours a day', pressNamed('(Goal|Meta), .*')],
  'new-quit': ['/new-tracker?line=Days sober since March 3', pressNamed('(Goal|Meta), .*')],
  'search-last-days': ['/search', type('vitamins last 3 days')],
};
