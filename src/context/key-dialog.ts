import { create } from 'zustand';

/** Shows a key for the user to save. */
export interface KeyToKeep {
  step: 'keep';
  purpose: 'encrypt' | 'change' | 'show' | 'backup';
  label: 'sync' | 'backup';
  text: string;
}

export interface KeyWanted {
  step: 'ask';
  purpose: 'folder' | 'oldFiles' | 'backup';
  /** Refuses a key by throwing the problem to show beside the field. */
  accept(key: Uint8Array): Promise<void>;
}

export const useKeyDialog = create<{ open: ((KeyToKeep | KeyWanted) & { close(isDone: boolean): void }) | null }>(
  () => ({ open: null }),
);

/** Resolves to false if the user closes it without finishing. */
export const openKeyDialog = (dialog: KeyToKeep | KeyWanted): Promise<boolean> =>
  new Promise((resolve) => {
    useKeyDialog.getState().open?.close(false);
    const close = (isDone: boolean): void => {
      useKeyDialog.setState({ open: null });
      resolve(isDone);
    };
    useKeyDialog.setState({ open: { ...dialog, close } });
  });
