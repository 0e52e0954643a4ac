import amounts from './amounts';
import capture from './capture';
import charts from './charts';
import common from './common';
import dashboard from './dashboard';
import desktop from './desktop';
import editor from './editor';
import entries from './entries';
import install from './install';
import map from './map';
import palette from './palette';
import purchases from './purchases';
import settings from './settings';
import storage from './storage';
import sync from './sync';
import table from './table';
import trackers from './trackers';
import units from './units';

export default {
  amounts,
  capture,
  charts,
  common,
  dashboard,
  desktop,
  editor,
  entries,
  install,
  map,
  palette,
  purchases,
  settings,
  storage,
  sync,
  table,
  trackers,
  units,
};
