// The registry loads after the first screen, so screens run commands and open menus through these stores.

import type { View } from 'react-native';
import { create } from 'zustand';

import type { CommandTarget, MenuName } from './types';

type Runner = (id: string, target?: CommandTarget) => void;

const useRunner = create<{ run?: Runner; waiting: Parameters<Runner>[] }>(() => ({ waiting: [] }));

export const useRegistryLoaded = (): boolean => useRunner(({ run }) => run !== undefined);

/** Runs a command if it applies, by default to the current target. */
export function runCommand(id: string, target?: CommandTarget): void {
  const { run, waiting } = useRunner.getState();
  if (run) run(id, target);
  else useRunner.setState({ waiting: [...waiting, [id, target]] });
}

export function runCommandsWith(run: Runner): void {
  const { waiting } = useRunner.getState();
  useRunner.setState({ run, waiting: [] });
  for (const request of waiting) run(...request);
}

/** A point in the window, or the view that the menu hangs from. */
export type MenuAnchor = { x: number; y: number } | View;

export interface OpenMenu {
  kind: MenuName;
  target?: CommandTarget;
  anchor?: MenuAnchor | null;
}

export const useOpenMenu = create<{ menu: OpenMenu | null }>(() => ({ menu: null }));

/** Without an anchor, the menu opens at the focused element. Phones show a sheet instead. */
export function openMenu(kind: MenuName, target?: CommandTarget, anchor?: MenuAnchor | null): void {
  useOpenMenu.setState({ menu: { kind, target, anchor } });
}

export const closeMenu = (): void => useOpenMenu.setState({ menu: null });
