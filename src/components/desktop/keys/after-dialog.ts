// Enter closes a dialog only once its save is on disk. A shortcut pressed meanwhile waits for that, with what is typed
// after it. Were it dropped, those letters would run as commands.

const PATIENCE_MS = 2000;
const CHECK_MS = 16;
const MODIFIERS = ['Control', 'Meta', 'Shift', 'Alt'];

let lastTwoKeys: string[] = [];
let waiting: KeyboardEvent[] | undefined;

/** Hears every key before anything else does. */
export function queueKey(event: KeyboardEvent): void {
  if (MODIFIERS.includes(event.key)) return;
  lastTwoKeys = [event.key, lastTwoKeys[0]];
  if (event.key === 'Escape') waiting = undefined;
  if (!waiting) return;
  waiting.push(event);
  event.preventDefault();
  event.stopImmediatePropagation();
}

/** Where Enter leaves the dialog open, the keys are dropped. False where the shortcut didn't follow Enter. */
export function answerAfterDialog(
  shortcut: KeyboardEvent,
  isOpen: () => boolean,
  answer: (event: KeyboardEvent) => void,
): boolean {
  if (lastTwoKeys[1] !== 'Enter') return false;
  const keys = (waiting = [shortcut]);
  const check = (msLeft: number, wasClosed: boolean): void => {
    if (waiting !== keys) return;
    // One check more after it has closed, by when the screen behind has its focus back.
    if (!wasClosed && msLeft > 0) return void setTimeout(check, CHECK_MS, msLeft - CHECK_MS, !isOpen());
    waiting = undefined;
    if (!isOpen()) keys.forEach(answer);
  };
  check(PATIENCE_MS, false);
  return true;
}
