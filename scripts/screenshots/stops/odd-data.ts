import { DAY } from '@/lib/time/days';

import { followLink, later } from '../steps/device';
import { fill, key, press, pressNamed, selectEntries, submit } from '../steps/input';
import { look } from '../steps/looking';
import type { Stops } from '../types';

export const ODD: Stops = {
  'detail-stray-unit': ['/trackers/:walk'],
  'detail-over-limit': ['/trackers/:coffee'],
  'detail-lapsed': ['/trackers/:hike'],
  location: [
    '/trackers/:hike',
    press('autoCapture.obstacles.location.fix'),
    look('question', 'autoCapture.ask.location.reason'),
  ],
  'detail-days-since': ['/trackers/:since'],
  'detail-never': ['/trackers/:never'],
  'detail-by-zero': ['/trackers/:byZero'],
  'detail-input-deleted': ['/trackers/:orphan'],
  'detail-missing': ['/trackers/gone'],
  'entry-stray-unit': ['/entries/:unconverted'],
  'entry-abroad': ['/entries/:inMiles'],
  'entry-deleted': ['/entries/:deletedEntry'],
  'entry-of-checkin': ['/entries/:inSession'],
  'entry-garbled': ['/entries/:garbledEntry', look('media', 'attachments.unplayable')],
  'entry-crowded': ['/entries/:crowded', look('full', 'attachments.full')],
  'log-formula': ['/log/:since'],
  'log-deleted': ['/log/:swim'],
  'checkin-done': ['/checkins/:done'],
  'checkin-emptied': ['/checkins/:emptied'],
  'past-checkin-deleted': ['/sessions/:deletedSession'],
  'chart-no-pairs': ['/charts?type=comparison&view=sameDay&period=month&tracker=:walk&versus=:hike'],
  'chart-no-places': ['/charts?type=map&period=month&tracker=:walk'],
  'merge-caution': ['/merge?a=:walk&b=:coffee', look('units', 'trackers.merge.caution.units')],
  resize: ['/edit-unit/:scoop', fill('units.form.size', '45'), submit, look('question', 'units.resize.title')],
  'unit-unused': ['/edit-unit/:ladle', look('deletable', 'units.form.delete')],
  'automations-paused': ['/automations'],
  car: ['/settings/data', look('full', 'incoming.car.noDefault')],
  'deleted-checkins': ['/deleted'],
  erase: ['/deleted', press('trackers.deleted.eraseAll'), look('question', 'trackers.deleted.askAllText')],
  link: ['/trackers', followLink('log?tracker=Walk&value=3&secret=old'), look('refused', 'incoming.problem.secret')],
  reminders: ['/log/:tolls', submit, look('due', 'automations.reminder.dismissAll')],
  backlog: [
    later(10 * DAY),
    '/automations',
    look('question', 'automations.backlog.text'),
    press('automations.backlog.later'),
    look('waiting', 'automations.backlog.waiting'),
  ],
};

export const ODD_AND_WIDE: Stops = {
  'entries-menu': ['/trackers/:coffee', selectEntries, key('Shift+F10'), look('open', 'table.commands.move')],
  move: [
    '/trackers/:coffee',
    selectEntries,
    press('table.commands.move'),
    look('picker', 'table.move.title'),
    pressNamed('Walk'),
    look('question', 'table.move.otherUnit'),
  ],
};
