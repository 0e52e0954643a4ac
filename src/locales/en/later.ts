import amounts from './amounts';
import attachments from './attachments';
import autoCapture from './auto-capture';
import automations from './automations';
import backup from './backup';
import capture from './capture';
import checkins from './checkins';
import conflicts from './conflicts';
import editor from './editor';
import encryption from './encryption';
import exporting from './exporting';
import importing from './importing';
import incoming from './incoming';
import links from './links';
import lock from './lock';
import map from './map';
import palette from './palette';
import privacyPolicy from './privacy-policy';
import purchases from './purchases';
import settings from './settings';
import sources from './sources';
import sync from './sync';
import themes from './themes';
import timers from './timers';
import units from './units';
import week from './week';
import widgets from './widgets';

/** The rest, which loads with the second bundle of screens. */
export default {
  amounts,
  attachments,
  autoCapture,
  automations,
  backup,
  capture,
  checkins,
  conflicts,
  editor,
  encryption,
  exporting,
  importing,
  incoming,
  links,
  lock,
  map,
  palette,
  privacyPolicy,
  purchases,
  settings,
  sources,
  sync,
  themes,
  timers,
  units,
  week,
  widgets,
};
