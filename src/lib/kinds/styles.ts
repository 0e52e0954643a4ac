import type { CaptureStyle } from '@/lib/records/trackers';
import type { MessageKey } from '@/lib/text/problem';

interface Style {
  name: MessageKey;
  /** It builds an amount up from nothing, which suits no meter and never starts from the last value. */
  countsUp?: true;
  /** It has keys that each add an amount, which a widget can offer too. */
  hasKeys?: true;
  /** One tap starts a timer, so it needs a unit of time. */
  timed?: true;
}

export const STYLES: Record<CaptureStyle, Style> = {
  stepper: { name: 'editor.styles.stepper' },
  tally: { name: 'editor.styles.tally', countsUp: true, hasKeys: true },
  dial: { name: 'editor.styles.dial' },
  timer: { name: 'timers.name', countsUp: true, timed: true },
  clock: { name: 'capture.time' },
  toggle: { name: 'common.kinds.yesno' },
  stars: { name: 'editor.stars' },
  options: { name: 'editor.options.label' },
  swatch: { name: 'common.kinds.color' },
  text: { name: 'common.kinds.note' },
};
