import type { MessageKey } from '@/lib/text/problem';

import { settle } from '../picture';
import type { Step, Visit } from '../types';

/** Waits for a string, and brings it into view. */
export const until =
  (key: MessageKey): Step =>
  ({ page, words }) =>
    page
      .getByText(new RegExp(words(key)))
      .filter({ visible: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));

/** Pictures a state, as `stop-state.png`, once the string that proves it is on show. */
export const look =
  (state: string, proof: MessageKey): Step =>
  async (visit) => {
    await until(proof)(visit);
    await settle(visit.page, visit.holding);
    await visit.look(state);
  };

const onlyWhere =
  (applies: (visit: Visit) => boolean) =>
  (...steps: Step[]): Step[] =>
    steps.map((step) => (visit) => applies(visit) && step(visit));

export const besideSidebar = onlyWhere(({ wide }) => wide);
export const aboveTabs = onlyWhere(({ wide }) => !wide);
export const withMouse = onlyWhere(({ touch }) => !touch);
export const byTouch = onlyWhere(({ touch }) => touch);

/** Pictures something that never comes to rest, between the steps that begin and end it. */
export const inMotion =
  (state: string, begin: Step, proof: RegExp, end?: Step): Step =>
  async (visit) => {
    await begin(visit);
    await visit.page.getByText(proof).waitFor();
    await visit.look(state);
    await end?.(visit);
  };

/** From here on, something may show that it is loading and never finish. */
export const keepWaiting: Step = (visit) => (visit.holding = true);
