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
import entries from './entries';
import exporting from './exporting';
import formulas from './formulas';
import goals from './goals';
import importing from './importing';
import incoming from './incoming';
import install from './install';
import library from './library';
import map from './map';
import palette from './palette';
import privacyPolicy from './privacy-policy';
import purchases from './purchases';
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
  entries,
  exporting,
  formulas,
  goals,
  importing,
  incoming,
  install,
  library,
  map,
  palette,
  privacyPolicy,
  purchases,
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
  widgets,
};
