import { fill, openMenuOf, press, pressNamed, submit, type } from '../steps/input';
import { look, until } from '../steps/looking';
import type { Stops } from '../types';

const openGoal = pressNamed('(Goal|Meta), .*');

/** Timers, times of day, goals, schedules and breaks, in use. */
export const ROUTINE: Stops = {
  'routine-dashboard': ['/'],
  'routine-trackers': ['/trackers'],
  'routine-today': ['/today'],
  'routine-paused-day': ['/today?day=2026-10-13', look('all', 'goals.pause.allPaused')],
  'routine-week': ['/week'],
  'routine-review': ['/review?period=month'],
  ...Object.fromEntries(
    ['guitar', 'bedtime', 'gym', 'rest', 'takeout', 'savings', 'smoking', 'plants', 'stretch'].map((name) => [
      `routine-${name}`,
      [`/trackers/:${name}`],
    ]),
  ),
  'timer-paused': ['/timer/:pausedTimer'],
  'timer-corrected': [
    '/timer/:pausedTimer',
    press('timers.earlier', { minutes: 15 }),
    look('start', 'timers.saveStart'),
  ],
  'timer-left-running': ['/timer/:forgottenTimer', press('timers.stopAndLog'), look('question', 'timers.long.title')],
  'timer-gone': ['/timer/gone', until('timers.problem.gone')],
  'log-timed': ['/log/:guitar'],
  'log-time-of-day': ['/log/:bedtime'],
  'log-time-typed': ['/log/:bedtime', fill('capture.value', '1230')],
  'log-time-refused': ['/log/:bedtime', fill('capture.value', 'late'), submit, until('clock.notATime')],
  'log-slip': ['/log/:smoking'],
  'edit-time-of-day': ['/edit-tracker/:bedtime'],
  'edit-timed': ['/edit-tracker/:guitar'],
  'goal-change': ['/edit-tracker/:guitar', openGoal, fill('editor.goal.label', '30')],
  'goal-target': ['/edit-tracker/:savings', openGoal],
  pauses: ['/pause?tracker=:stretch', look('listed', 'goals.pause.listed')],
  skipping: [
    '/today',
    openMenuOf('Water the plants'),
    press('goals.skip.command'),
    look('done', 'goals.skip.done'),
    press('common.undo'),
  ],
  'marker-editor': ['/trackers/:bedtime', pressNamed('.*(Before|Antes), .*')],
  'search-timer': ['/search', type('guitar')],
};

export const WIDE_ROUTINE: Stops = {
  'timers-folded': ['/today', press('desktop.foldSidebar')],
};
