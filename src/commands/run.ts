// The first bundle's way to the registry, which loads after it.

import type { View } from 'react-native';
import { create } from 'zustand';

import type { MenuName, Subject } from './types';

type Runner = (id: string, subject?: Subject) => void;

const waiting: Parameters<Runner>[] = [];
const useRunner = create<{ run?: Runner }>(() => ({}));

export const useRegistryLoaded = (): boolean => useRunner(({ run }) => run !== undefined);

/** Runs a command if it applies, by default to the current subject. */
export function runCommand(id: string, subject?: Subject): void {
  const { run } = useRunner.getState();
  if (run) run(id, subject);
  else waiting.push([id, subject]);
}

export function runCommandsWith(run: Runner): void {
  useRunner.setState({ run });
  for (const request of waiting.splice(0)) run(...request);
}

/** A point in the window, or the view that the menu hangs from. */
export type MenuAnchor = { x: number; y: number } | View;

export interface OpenMenu {
  kind: MenuName;
  subject?: Subject;
  anchor?: MenuAnchor | null;
}

export const useOpenMenu = create<{ menu: OpenMenu | null }>(() => ({ menu: null }));

/** Without an anchor, it hangs from what has focus: the button that was just pressed. Phones show a sheet. */
export function openMenu(kind: MenuName, subject?: Subject, anchor?: MenuAnchor | null): void {
  useOpenMenu.setState({ menu: { kind, subject, anchor } });
}

export const closeMenu = (): void => useOpenMenu.setState({ menu: null });
