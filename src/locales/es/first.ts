import borrowed from './borrowed';
import charts from './charts';
import clock from './clock';
import common from './common';
import dashboard from './dashboard';
import desktop from './desktop';
import entries from './entries';
import formulas from './formulas';
import goals from './goals';
import install from './install';
import library from './library';
import markers from './markers';
import recap from './recap';
import sets from './sets';
import storage from './storage';
import table from './table';
import today from './today';
import trackers from './trackers';

export default {
  ...borrowed,
  charts,
  clock,
  common,
  dashboard,
  desktop,
  entries,
  formulas,
  goals,
  install,
  library,
  markers,
  recap,
  sets,
  storage,
  table,
  today,
  trackers,
};
