import type { Tracker } from '@/lib/catalog/types';
import type { TrackerKind } from '@/lib/records/trackers';

import { calculated } from './calculated';
import { choice } from './choice';
import { color } from './color';
import { connected } from './connected';
import { note } from './note';
import { number } from './number';
import { rating } from './rating';
import { time } from './time';
import type { KindView } from './types';
import { yesno } from './yesno';

const BY_NAME: Record<TrackerKind, KindView> = {
  number,
  yesno,
  rating,
  choice,
  time,
  color,
  note,
  calculated,
  connected,
};

export const viewOf = ({ kind }: Pick<Tracker, 'kind'>): KindView => BY_NAME[kind];
