import { create } from 'zustand';

interface Dialogs {
  phase: 'closed' | 'opening' | 'open' | 'closing';
  /** How many are on show. A form that is a page in a narrow window counts too. */
  count: number;
  /** The keys that were typed while nothing was ready to take them. */
  heldKeys: KeyboardEvent[];
}

export const useDialogs = create<Dialogs>(() => ({ phase: 'closed', count: 0, heldKeys: [] }));

function countDialogs(change: number): void {
  const count = useDialogs.getState().count + change;
  useDialogs.setState({ count, phase: count > 0 ? 'open' : 'closed' });
}

export const reportOpening = (): void => useDialogs.setState({ phase: 'opening', heldKeys: [] });

/** A dialog calls this when it appears, and calls the returned function when it has gone. */
export function reportOpen(): () => void {
  countDialogs(1);
  return () => countDialogs(-1);
}

/** The top dialog has been submitted, and will close once its save is on disk. */
export function reportClosing(): void {
  if (useDialogs.getState().count > 0) useDialogs.setState({ phase: 'closing' });
}

/** The dialog is not going to open or close after all. */
export const reportUnchanged = (): void => countDialogs(0);

export const holdKey = (event: KeyboardEvent): void =>
  useDialogs.setState(({ heldKeys }) => ({ heldKeys: [...heldKeys, event] }));

export function takeHeldKeys(): KeyboardEvent[] {
  const { heldKeys } = useDialogs.getState();
  useDialogs.setState({ heldKeys: [] });
  return heldKeys;
}
