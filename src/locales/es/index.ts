import amounts from './amounts';
import attachments from './attachments';
import autoCapture from './auto-capture';
import automations from './automations';
import backup from './backup';
import capture from './capture';
import charts from './charts';
import checkins from './checkins';
import clock from './clock';
import common from './common';
import conflicts from './conflicts';
import dashboard from './dashboard';
import desktop from './desktop';
import editor from './editor';
import encryption from './encryption';
import entries from './entries';
import exporting from './exporting';
import formulas from './formulas';
import goals from './goals';
import importing from './importing';
import incoming from './incoming';
import install from './install';
import library from './library';
import links from './links';
import lock from './lock';
import map from './map';
import markers from './markers';
import palette from './palette';
import privacyPolicy from './privacy-policy';
import purchases from './purchases';
import recap from './recap';
import sets from './sets';
import settings from './settings';
import sources from './sources';
import storage from './storage';
import sync from './sync';
import table from './table';
import themes from './themes';
import timers from './timers';
import today from './today';
import trackers from './trackers';
import units from './units';
import week from './week';
import widgets from './widgets';

export default {
  amounts,
  attachments,
  automations,
  backup,
  capture,
  charts,
  checkins,
  clock,
  common,
  conflicts,
  dashboard,
  desktop,
  editor,
  encryption,
  entries,
  exporting,
  formulas,
  goals,
  importing,
  incoming,
  install,
  library,
  lock,
  links,
  map,
  markers,
  palette,
  privacyPolicy,
  purchases,
  recap,
  sets,
  settings,
  sources,
  storage,
  autoCapture,
  sync,
  table,
  themes,
  timers,
  today,
  trackers,
  units,
  week,
  widgets,
};
