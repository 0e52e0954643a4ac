import { describeMoment } from '@/lib/capture/moments';
import type { Tracker } from '@/lib/catalog/types';
import { trackersOf } from '@/lib/checkins/checkins';
import { describeSet } from '@/lib/checkins/logged';
import { checkinNameProblem } from '@/lib/checkins/rules';
import { describeSetOffer, setOfferFor, setOffersFor, type SetOffer } from '@/lib/library/set-offers';
import type { LogReading } from '@/lib/phrases/log-line';
import { readSetLine } from '@/lib/phrases/set-line';
import type { SetReading } from '@/lib/phrases/set-values';
import { isTwoValues } from '@/lib/units/two-values';
import { openTracker } from '@/operations/open-tracker';
import { perform } from '@/operations/perform';
import { openPurchases } from '@/operations/refusals';
import { createAndLogOperation, createSetOperation, logSetNow } from '@/operations/sets';

import { describeLog } from './log-words';

import type { PaletteItem, Search } from '../types';

const isNameFree = ({ format }: Search, { plan }: SetOffer): boolean => !checkinNameProblem(format.catalog, plan.name);

export const setsIn = ({ query, logContext, readings }: Search): SetReading[] =>
  logContext ? readSetLine(query, logContext, readings) : [];

export function setLogs(search: Search, sets: readonly SetReading[]): PaletteItem[] {
  const { app, format, calendar } = search;
  const { t, catalog } = format;
  return sets.map((set) => {
    const { checkin, moment, note, problem } = set;
    const look = { id: `log-${checkin.id}`, icon: checkin.icon, color: trackersOf(catalog, checkin)[0].color };
    if (problem) return { ...look, title: checkin.name, problem: t(problem.key, problem.params) };
    const when = moment ? describeMoment(format, moment, calendar) : t('capture.now');
    return {
      ...look,
      ...describeLog(search, { name: checkin.name, value: describeSet(format, set), when, note, moment }),
      save: () => logSetNow(app, set),
    };
  });
}

/** For two numbers typed to a single tracker: makes the set that can hold them, and logs them there. */
export function growIntoSet(search: Search, { tracker, problem }: LogReading): PaletteItem | undefined {
  const { app, format, query, logContext } = search;
  const offer = problem && isTwoValues(problem) ? setOfferFor(tracker, format) : undefined;
  if (!offer || !isNameFree(search, offer)) return undefined;
  return {
    id: `log-both-${tracker.id}`,
    icon: tracker.icon,
    color: tracker.color,
    title: format.t('sets.log.both', { text: query }),
    detail: describeSetOffer(format, offer),
    save: () =>
      perform(
        app,
        createAndLogOperation(app, offer, (catalog) => readSetLine(query, { ...logContext!, catalog }, []).at(0)),
      ),
  };
}

/** Whether the line names something that no single tracker could hold. */
export const namesASet = ({ query, format }: Search): boolean => setOffersFor(query, format).some(({ leads }) => leads);

export function setCreations(search: Search): PaletteItem[] {
  const { app, format, query } = search;
  const offers = setOffersFor(query, format).filter(
    (offer) => isNameFree(search, offer) && (offer.leads || !offer.plan.isSecondUse),
  );
  return offers.map((offer, index) => {
    const { icon, leads, plan, title } = offer;
    const item = {
      id: `create-set-${index}`,
      icon,
      color: plan.rows[0].tracker.color,
      title: leads ? format.t('palette.create', { name: plan.name }) : title,
      detail: describeSetOffer(format, offer),
    };
    if (plan.excess > 0) return { ...item, run: () => openPurchases('unlimited') };
    let created: Tracker | undefined;
    return {
      ...item,
      save: async () => (created = await perform(app, createSetOperation(app, offer))),
      run: () => created && openTracker(created.id),
    };
  });
}
