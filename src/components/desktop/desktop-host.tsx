import { useEffect, type ReactNode } from 'react';

import { commandContext, execute, findCommand } from '@/commands/menu-items';
import { runCommandsWith } from '@/commands/run';
import { MenuHost } from '@/components/menus/menu-host';
import { TrackerPictures } from '@/components/trackers/tracker-picture';
import { useApp } from '@/context/app';

import { KeysAndMouse } from './keys-and-mouse';

/** Connects the command registry to menus, keys and buttons. */
export function DesktopHost(): ReactNode {
  const app = useApp();
  useEffect(() => {
    runCommandsWith((id, target) => {
      const command = findCommand(id);
      if (!command) throw new Error(`There is no command "${id}".`);
      void execute(command, commandContext(app, target));
    });
  }, [app]);
  return (
    <>
      <KeysAndMouse />
      <MenuHost />
      <TrackerPictures />
    </>
  );
}
