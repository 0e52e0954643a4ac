import { dequal } from 'dequal';

import { NAMED_COLORS } from '@/constants/colors';
import { oneTapValue } from '@/lib/entries/rules';
import { shownInCar } from '@/lib/surfaces/car';
import type { LogOffer } from '@/lib/surfaces/outside-log';
import type { FormatContext } from '@/lib/text/format-context';
import { describeOneTap } from '@/lib/trackers/overview';
import type { CarScreen, DrawCar } from '@/platform/car/types';

const ANSWER_MS = 2500;
const LOGGED = { icon: 'checkmark-circle', color: NAMED_COLORS.green };
const REFUSED = { icon: 'alert-circle', color: NAMED_COLORS.red };

interface DriveParts {
  formatContext(): FormatContext;
  /** Returns whether the entry was logged. */
  log(offer: LogOffer): Promise<boolean>;
  draw: DrawCar;
  onFault(error: unknown): void;
}

export interface Drive {
  redraw(): void;
  end(): void;
}

/** Runs the buttons for as long as the car is connected. */
export function startDrive({ formatContext, log, draw, onFault }: DriveParts): Drive {
  // Feedback for a tap changes only the icon, since Android Auto allows only five changes to a grid's text.
  const answers = new Map<string, { icon: string; color: string }>();
  let drawn: CarScreen | undefined;
  let ended = false;

  function redraw(): void {
    const words = formatContext();
    const { t, catalog } = words;
    const screen = {
      title: 'Notchbook',
      empty: { title: t('incoming.car.empty'), text: t('incoming.car.emptyText') },
      buttons: shownInCar(catalog).map((tracker) => ({
        trackerId: tracker.id,
        title: `${tracker.name} · ${describeOneTap(words, tracker)}`,
        ...(answers.get(tracker.id) ?? { icon: tracker.icon, color: tracker.color }),
      })),
    };
    if (ended || dequal(screen, drawn)) return;
    drawn = screen;
    draw(screen, press).catch(onFault);
  }

  async function press(trackerId: string): Promise<void> {
    const tracker = shownInCar(formatContext().catalog).find(({ id }) => id === trackerId);
    if (!tracker) return;
    const logged = await log({ trackerId, ...oneTapValue(tracker) }).catch((error: unknown) => void onFault(error));
    const answer = { ...(logged ? LOGGED : REFUSED) };
    answers.set(trackerId, answer);
    redraw();
    setTimeout(() => {
      if (answers.get(trackerId) === answer) answers.delete(trackerId);
      redraw();
    }, ANSWER_MS);
  }

  redraw();
  return { redraw, end: () => void (ended = true) };
}
