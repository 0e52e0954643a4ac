import { SETTINGS_TABS } from '@/constants/destinations';
import { CHART_TYPES } from '@/lib/charts/types';

import { LONG_NAME } from './notebook';
import {
  choose,
  fill,
  fillAddress,
  key,
  openMenuOf,
  press,
  pressNamed,
  scrub,
  selectEntries,
  submit,
  type,
  until,
  type Step,
} from './steps';

/** A path and what is done there, by the name of its picture. `:water` in a path stands for that record's id. */
export type Stops = Record<string, [path: string, ...steps: Step[]]>;

/** These exist only beside a sidebar. */
export const WIDE_ONLY = ['menu-bar', 'folded-sidebar', 'selection', 'cell-editor'];

const csv = (text: string): Parameters<typeof choose>[1] => ({
  name: 'history.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});
const FUEL = csv('Date,Fuel (L),Price,Water\n03/04/2026,41.5,62.10,6\n05/06/2026,38,n/a,7\nsoon,40,60,8\n');
const BACKUP = 'test/fixtures/v1/backup.zip';

export const EMPTY: Stops = {
  onboarding: ['/'],
  'empty-checkins': ['/checkins'],
  'empty-charts': ['/charts'],
  'empty-automations': ['/automations'],
  'empty-deleted': ['/deleted'],
  'empty-export': ['/export'],
  'empty-search': ['/search'],
  'empty-units': ['/settings/units'],
  'empty-sync': ['/settings/sync'],
  'empty-widgets': ['/settings/widgets'],
  'empty-import': ['/import'],
  'empty-shared-checkin': ['/shared-checkin'],
  'not-found': ['/nowhere'],
};

export const USUAL: Stops = {
  dashboard: ['/'],
  'card-menu': ['/', openMenuOf('Water')],
  'add-card': ['/add-card'],
  'menu-bar': ['/trackers', press('desktop.menus.file')],
  'folded-sidebar': ['/trackers', press('desktop.foldSidebar')],
  trackers: ['/trackers'],
  'tracker-menu': ['/trackers', openMenuOf('Weight')],
  'trackers-logged': ['/trackers', pressNamed(/1 .* Water$/)],
  'detail-average': ['/trackers/:weight'],
  'detail-total': ['/trackers/:water'],
  'detail-yes-no': ['/trackers/:vitamins'],
  'detail-rating': ['/trackers/:mood'],
  'detail-logged': ['/trackers/:water', key('l'), fill('capture.value', '3'), submit],
  selection: ['/trackers/:weight', selectEntries],
  'cell-editor': ['/trackers/:weight', selectEntries, key('F2'), type('heavy'), key('Enter')],
  'new-tracker': ['/new-tracker?line=Sewing 20 stitches a day'],
  'new-tracker-error': ['/new-tracker', submit],
  'new-choice': ['/new-tracker', press('common.kinds.choice')],
  'new-formula': ['/new-tracker', press('common.kinds.calculated')],
  'unit-picker': ['/new-tracker', press('units.showAll')],
  'edit-tracker': ['/edit-tracker/:water'],
  'new-unit': ['/new-unit', submit],
  'edit-unit': ['/edit-unit/:unit'],
  group: ['/group?name=Health'],
  'log-tally': ['/log/:water'],
  'log-dial': ['/log/:weight'],
  'log-stepper': ['/log/:running', press('capture.changeTime', { when: '' })],
  'log-error': ['/log/:running', fill('capture.value', '5 kg'), submit],
  'log-yes-no': ['/log/:vitamins'],
  'log-stars': ['/log/:mood'],
  'attach-text': ['/log/:mood', press('attachments.text')],
  entry: ['/entries/:entry'],
  'add-weather': ['/entries/:entry', press('surroundings.addWeather')],
  checkins: ['/checkins'],
  'checkin-detail': ['/checkins/:checkin'],
  'new-checkin': ['/new-checkin', submit],
  'checkin-editor': ['/edit-checkin/:checkin'],
  'checkin-runner': ['/run/:checkin'],
  'past-checkin': ['/sessions/:session'],
  'shared-checkin': ['/shared-checkin', choose('checkins.file.choose', 'test/fixtures/checkin-v1.notchbook')],
  ...Object.fromEntries(
    CHART_TYPES.map((chart) => [
      `chart-${chart}`,
      [`/charts?type=${chart}&period=year&tracker=${chart === 'comparison' ? ':sleep' : ':running'}&versus=:mood`],
    ]),
  ),
  'chart-readout': ['/charts?type=trend&tracker=:water', scrub],
  'chart-table': ['/charts?type=trend&tracker=:water', press('charts.table.show')],
  'share-image': ['/charts?type=trend&tracker=:water', press('dashboard.image.share')],
  library: ['/library'],
  template: ['/template/migraine'],
  sources: ['/sources'],
  'web-source': ['/connect/web', press('sources.form.read')],
  'web-source-read': ['/connect/web', fillAddress('sources.form.address'), press('sources.form.read')],
  automations: ['/automations'],
  'new-automation': ['/new-automation'],
  'place-automation': ['/edit-automation/:placeRule'],
  import: ['/import', choose('importing.choose', FUEL)],
  'import-refused': ['/import', choose('importing.choose', csv('Dear diary'))],
  export: ['/export'],
  report: ['/export?format=pdf&tracker=:weight', press('exporting.preview.open')],
  restore: ['/settings/data', press('backup.restore')],
  'restore-offer': [
    '/settings/data',
    press('backup.restore'),
    choose('backup.chooseFile', BACKUP),
    until('backup.offer.title'),
  ],
  'restore-refused': ['/settings/data', press('backup.restore'), choose('backup.chooseFile', FUEL)],
  menu: ['/menu'],
  search: ['/search'],
  'search-log': ['/search', type('water 2')],
  'search-notes': ['/search', type('river')],
  shortcuts: ['/shortcuts'],
  about: ['/about'],
  purchases: ['/purchases?for=unlimited'],
  ...Object.fromEntries(SETTINGS_TABS.map(({ name }) => [`settings-${name}`, [`/settings/${name}`]])),
};

export const AWKWARD: Stops = {
  'long-dashboard': ['/'],
  'long-trackers': ['/trackers'],
  ...Object.fromEntries(
    ['long', 'money', 'meter', 'choice', 'color', 'note', 'formula', 'twin', 'hidden', 'deleted'].map((name) => [
      `detail-${name}`,
      [`/trackers/:${name}`],
    ]),
  ),
  ...Object.fromEntries(['long', 'meter', 'choice', 'color', 'note'].map((name) => [`log-${name}`, [`/log/:${name}`]])),
  question: ['/log/:meter', fill('capture.value', '12'), submit],
  'long-editor': ['/edit-tracker/:long'],
  'edit-formula': ['/edit-tracker/:formula'],
  merge: ['/merge?a=:unused&b=:twin'],
  'long-entry': ['/entries/:entry'],
  photo: ['/entries/:entry', press('attachments.viewPhoto', { number: 1 })],
  'long-checkins': ['/checkins'],
  'long-checkin': ['/checkins/:checkin'],
  'long-checkin-editor': ['/edit-checkin/:checkin'],
  'long-runner': ['/run/:checkin', submit],
  'long-comparison': ['/charts?type=comparison&period=month&tracker=:long&versus=:money'],
  'long-search': ['/search', type(LONG_NAME.slice(0, 13))],
  'long-automation': ['/new-automation?tracker=:long'],
  'long-theme': ['/settings/theme'],
  owned: ['/settings/purchases'],
  deleted: ['/deleted'],
};
