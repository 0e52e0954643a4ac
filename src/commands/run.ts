// The first bundle's way to the registry, which loads after it.

import type { View } from 'react-native';
import { create } from 'zustand';

import type { CommandTarget, MenuName } from './types';

type Runner = (id: string, target?: CommandTarget) => void;

const waiting: Parameters<Runner>[] = [];
const useRunner = create<{ run?: Runner }>(() => ({}));

export const useRegistryLoaded = (): boolean => useRunner(({ run }) => run !== undefined);

/** Runs a command if it applies, by default to the current subject. */
export function runCommand(id: string, target?: CommandTarget): void {
  const { run } = useRunner.getState();
  if (run) run(id, target);
  else waiting.push([id, target]);
}

export function runCommandsWith(run: Runner): void {
  useRunner.setState({ run });
  for (const request of waiting.splice(0)) run(...request);
}

/** A point in the window, or the view that the menu hangs from. */
export type MenuAnchor = { x: number; y: number } | View;

export interface OpenMenu {
  kind: MenuName;
  target?: CommandTarget;
  anchor?: MenuAnchor | null;
}

export const useOpenMenu = create<{ menu: OpenMenu | null }>(() => ({ menu: null }));

/** Without an anchor, it hangs from what has focus: the button that was just pressed. Phones show a sheet. */
export function openMenu(kind: MenuName, target?: CommandTarget, anchor?: MenuAnchor | null): void {
  useOpenMenu.setState({ menu: { kind, target, anchor } });
}

export const closeMenu = (): void => useOpenMenu.setState({ menu: null });
