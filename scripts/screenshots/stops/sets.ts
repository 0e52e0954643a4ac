import { fillNamed, press, type } from '../steps/input';
import { until } from '../steps/looking';
import type { Stops } from '../types';

export const SETS: Stops = {
  'set-pressure': ['/checkins/:pressure'],
  'set-spending': ['/checkins/:spending', until('sets.split.only')],
  'set-unsplit': ['/checkins/:spending', press('sets.split.nothing')],
  'set-form': ['/run/:pressure', fillNamed('Systolic', '128/82')],
  'set-editor': ['/edit-checkin/:pressure', until('sets.pair.label')],
  'set-line': ['/search', type('bp 128/82 64')],
  'new-set': ['/new-tracker?line=Bench press kg x reps', until('sets.create.together')],
  'template-again': ['/template/spending', until('sets.secondUse')],
};
