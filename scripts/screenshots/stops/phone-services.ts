import type { MessageKey } from '@/lib/text/problem';

import { resume, stallAt } from '../steps/database';
import { prefer, standIn, STATION, stationAnswers } from '../steps/device';
import { fill, fillAddress, press, pressNamed, submit } from '../steps/input';
import { aboveTabs, besideSidebar, look } from '../steps/looking';
import type { Stop, Stops } from '../types';

const devTool = (name: string): Stop => [pressNamed('Dev tools'), pressNamed(name)];
const withPro = prefer('dev.sold', ['pro']);
const connect = press('sources.form.connect');

const buying = (behaviour: string, outcome: MessageKey): Stop => [
  standIn('Store', behaviour),
  '/purchases?for=unlimited',
  press('purchases.buy', { price: '$4.99' }),
  look('outcome', outcome),
];

export const SAMPLE_DATA: Stop = ['/trackers', ...devTool('Load sample data')];

export const PHONE_SERVICES: Stops = {
  'store-prices': ['/settings/purchases'],
  'store-unreachable': [standIn('Store', 'unreachable'), '/purchases', look('banner', 'purchases.unreachable')],
  'store-restore': ['/purchases', press('purchases.restore'), look('outcome', 'purchases.outcome.nothingToRestore')],
  'store-pending': buying('pending', 'purchases.outcome.pending'),
  'store-declined': buying('fail', 'purchases.outcome.failed'),
  'store-bought': buying('succeed', 'purchases.outcome.purchased'),
  'phone-sources': ['/sources'],
  'calendar-source': [
    '/connect/events',
    press('sources.form.calendar'),
    look('question', 'sources.access.promise'),
    press('common.permission.continue'),
    look('lists', 'sources.form.calendar'),
  ],
  'photos-source': [
    standIn('Sources', 'refuse'),
    '/connect/photos',
    connect,
    press('common.permission.continue'),
    look('refused', 'sources.problem.refused'),
  ],
  'health-source': [
    withPro,
    '/connect/distance',
    connect,
    stallAt('sources.status.history'),
    press('common.permission.continue'),
    look('reading', 'sources.status.history'),
    resume,
    look('read', 'sources.status.read'),
    press('sources.form.settings'),
    look('settings', 'sources.form.shownIn'),
  ],
  'reminders-source': [
    withPro,
    standIn('Sources', 'fail'),
    '/connect/reminders',
    connect,
    press('common.permission.continue'),
    look('failed', 'sources.problem.failed'),
    '/sources',
    look('listed', 'sources.sections.connected'),
  ],
  station: [
    withPro,
    stationAnswers(200),
    '/connect/web',
    fillAddress('sources.form.address', STATION),
    press('sources.form.read'),
    pressNamed('temperature, 21'),
    look('settings', 'sources.form.everyHint'),
    connect,
    stationAnswers(503),
    press('sources.status.refresh'),
    look('stale', 'sources.problem.status'),
  ],
  'weather-address': [
    standIn('Weather', 'no stand-in'),
    stationAnswers(200),
    '/settings/weather',
    fillAddress('autoCapture.source.address', STATION),
    press('autoCapture.source.read'),
    pressNamed('temperature, 21'),
    look('read', 'autoCapture.source.readNow'),
    press('autoCapture.source.readsSky'),
    pressNamed('sky, '),
    look('sky', 'autoCapture.source.conditions'),
    press('autoCapture.source.save'),
    look('in-use', 'autoCapture.source.inUse'),
  ],
  capture: [
    withPro,
    standIn('Weather', 'no stand-in'),
    '/new-tracker',
    press('editor.more'),
    press('attachments.kinds.weather'),
    look('needs-address', 'autoCapture.source.alsoInSettings'),
  ],
  'weather-late': [
    withPro,
    standIn('Weather', 'time out'),
    standIn('Calendar capture', 'answer'),
    '/new-tracker?line=Walk km',
    press('editor.more'),
    press('attachments.kinds.weather'),
    press('attachments.kinds.calendarNote'),
    look('switches', 'autoCapture.details.calendarNote'),
    submit,
    '/trackers',
    fill('trackers.filter', 'Walk'),
    press('trackers.logTo', { name: 'Walk' }),
    fill('capture.value', '4'),
    submit,
    pressNamed('Walk, '),
    ...besideSidebar(press('attachments.open')),
    ...aboveTabs(pressNamed('4.km, ')),
    look('awaited', 'autoCapture.awaitedDetail'),
  ],
  'place-rule': ['/new-automation', press('automations.triggers.arrive'), press('automations.place.here')],
  geofences: [standIn('Geofences', 'refuse'), '/automations', look('refused', 'automations.access.geofences.lacking')],
  camera: [
    standIn('Phone', 'ios'),
    '/trackers',
    press('trackers.logTo', { name: 'Running' }),
    press('attachments.photo'),
    look('question', 'attachments.takePhoto'),
  ],
  ...Object.fromEntries(
    ['ios', 'android'].flatMap((system) =>
      ['sync', 'widgets', 'links'].map((tab) => [`${system}-${tab}`, [standIn('Phone', system), `/settings/${tab}`]]),
    ),
  ),
  'widget-setup': ['/trackers', ...devTool('Place an Android widget')],
  watch: [
    '/trackers',
    ...devTool('Refuse a watch’s log'),
    look('refused', 'widgets.refused.title'),
    press('widgets.refused.discard'),
  ],
};
