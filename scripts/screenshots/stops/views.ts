import { prefer } from '../steps/device';
import { dragFileIn, fill, openMenuOf, paste, press, pressNamed, type } from '../steps/input';
import { look, until } from '../steps/looking';
import type { Stops } from '../types';

/** Other views of the usual data: menus, pickers, searches and links. */
export const VIEWS: Stops = {
  'chart-scatter': ['/charts?type=comparison&view=nextDay&period=year&tracker=:sleep&versus=:mood'],
  'chart-weekday': ['/charts?type=distribution&view=weekday&period=year&tracker=:sleep'],
  'chart-hour': ['/charts?type=distribution&view=hour&period=year&tracker=:water'],
  'chart-week': ['/charts?type=trend&period=week&tracker=:water'],
  'chart-answers': ['/charts?type=heatmap&period=all&tracker=:vitamins'],
  'chart-picker': ['/charts?type=trend&period=month&tracker=:water', pressNamed('\\w+: Water')],
  'chart-two-bars': ['/charts?type=comparison&view=sameDay&period=year&tracker=:vitamins&versus=:mood'],
  'chart-dates': ['/charts?type=trend&period=last30&tracker=:water', pressNamed('(Choose dates|Elegir fechas): .*')],
  'chart-smoothed': ['/charts?type=trend&period=last90&tracker=:weight', press('charts.movingAverage.toggle')],
  'what-goes-with': ['/links?tracker=:mood', until('links.strength.clear')],
  'what-goes-with-early': ['/links?tracker=:mood&period=last7', until('links.empty.allTime')],
  'one-link': ['/links?tracker=:mood&with=:sleep'],
  marker: [
    '/trackers/:weight',
    press('markers.add'),
    fill('markers.label', 'New scale'),
    look('form', 'markers.day'),
    press('common.save'),
    look('saved', 'markers.since'),
    press('common.undo'),
  ],
  'review-week': ['/review?period=week'],
  'review-year': ['/review?period=year&shift=-1'],
  'review-empty': ['/review?period=year&shift=-9'],
  'card-periods': ['/', openMenuOf('Water'), press('dashboard.commands.period')],
  'checkin-menu': ['/checkins/:checkin', press('common.more')],
  'entry-menu': ['/trackers/:running', openMenuOf('5.8.km'), look('of-one', 'table.commands.open')],
  'checkin-report': [
    '/export?format=pdf&checkin=:checkin',
    press('exporting.dates.last', { days: 30 }),
    press('exporting.preview.open'),
    look('preview', 'exporting.preview.title'),
  ],
  grouping: [
    '/trackers/:water',
    press('common.more'),
    press('trackers.commands.group'),
    look('menu', 'trackers.commands.noGroup'),
    press('trackers.commands.newGroup'),
    look('new', 'trackers.group.name'),
  ],
  'detail-some-days': ['/trackers/:weight?from=20740&to=20746'],
  'merge-alone': ['/merge?a=:mood'],
  'library-search': ['/library', fill('library.search', 'falconry'), look('empty', 'library.noMatchText')],
  'search-nothing': ['/search', type('7 zzz')],
  'day-start': ['/settings/general', press('settings.general.dayStart')],
  'car-picker': ['/settings/data', press('incoming.car.addButton')],
  secret: [
    prefer('linkSecret', 'k3v9x2m7q4w8z1b6'),
    '/settings/links',
    look('kept', 'incoming.secret.ending'),
    press('incoming.secret.replace'),
    look('question', 'incoming.secret.consequence'),
  ],
  dropping: ['/trackers', dragFileIn, look('a-file', 'incoming.drop.text')],
  pasting: ['/trackers', paste('https://example.com/route'), look('a-link', 'attachments.pickTracker')],
};
