import { SETTINGS_TABS } from '@/constants/destinations';
import { CHART_TYPES } from '@/lib/charts/types';

export interface SampleIds {
  trackers: Record<string, { id: string }>;
  entry: string;
  checkin: string;
  session: string;
}

/** Every screen, by the name of its picture. */
export function stopsFor({ trackers, entry, checkin, session }: SampleIds): Record<string, string> {
  const { water, weight, sleep, running, vitamins, mood } = trackers;
  const chartOf = (type: string): string =>
    `/charts?type=${type}&period=all&tracker=${(type === 'comparison' ? sleep : running).id}&versus=${mood.id}`;
  return {
    dashboard: '/',
    'add-card': '/add-card',
    trackers: '/trackers',
    'tracker-detail': `/trackers/${weight.id}`,
    'new-tracker': '/new-tracker?line=Sewing 20 stitches a day',
    'edit-tracker': `/edit-tracker/${water.id}`,
    'new-unit': '/new-unit',
    merge: `/merge?a=${water.id}`,
    group: '/group?name=Health',
    'log-tally': `/log/${water.id}`,
    'log-dial': `/log/${weight.id}`,
    'log-stepper': `/log/${running.id}`,
    'log-yes-no': `/log/${vitamins.id}`,
    'log-stars': `/log/${mood.id}`,
    entry: `/entries/${entry}`,
    checkins: '/checkins',
    'checkin-detail': `/checkins/${checkin}`,
    'checkin-editor': `/edit-checkin/${checkin}`,
    'checkin-runner': `/run/${checkin}`,
    'past-checkin': `/sessions/${session}`,
    ...Object.fromEntries(CHART_TYPES.map((type) => [`chart-${type}`, chartOf(type)])),
    library: '/library',
    template: '/template/migraine',
    sources: '/sources',
    'web-source': '/connect/web',
    automations: '/automations',
    'new-automation': '/new-automation',
    export: '/export',
    deleted: '/deleted',
    menu: '/menu',
    search: '/search',
    shortcuts: '/shortcuts',
    about: '/about',
    purchases: '/purchases?for=unlimited',
    ...Object.fromEntries(SETTINGS_TABS.map(({ name }) => [`settings-${name}`, `/settings/${name}`])),
    'not-found': '/nowhere',
  };
}
