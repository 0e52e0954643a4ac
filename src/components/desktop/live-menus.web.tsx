import * as Menubar from '@radix-ui/react-menubar';
import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';

import { closeMenu, openMenu, useOpenMenu } from '@/commands/run';
import { BAR_MENUS, isBarMenu, type BarMenu } from '@/commands/types';
import { BARE, PointerRows } from '@/components/menus/pointer-rows';
import { useMenu } from '@/components/menus/use-menu';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useT } from '@/hooks';

import { BackupOffer } from './backup-offer';
import { MenuTitle } from './menu-titles';

const BAR: CSSProperties = { display: 'flex' };
const TRIGGER: CSSProperties = { padding: 0, border: 0, borderRadius: RADIUS.sm, background: 'none' };

interface MenuProps {
  name: BarMenu;
  container: HTMLElement | null;
}

function Rows({ name, container }: MenuProps): ReactNode {
  const { groups } = useMenu({ kind: name });
  return <PointerRows kit={Menubar} container={container} groups={groups} />;
}

function Menu({ name, container }: MenuProps): ReactNode {
  const [hovered, setHovered] = useState(false);
  const escaped = useRef(false);
  return (
    <Menubar.Menu value={name}>
      <Menubar.Trigger onPointerEnter={() => setHovered(true)} onPointerLeave={() => setHovered(false)} style={TRIGGER}>
        <MenuTitle name={name} hovered={hovered} />
      </Menubar.Trigger>
      <Menubar.Portal container={container}>
        <Menubar.Content
          loop
          sideOffset={SPACE.xs}
          collisionPadding={SPACE.sm}
          onEscapeKeyDown={() => {
            escaped.current = true;
          }}
          // Only Esc leaves focus on the bar. After a command it belongs to the page.
          onCloseAutoFocus={(event) => {
            if (!escaped.current) event.preventDefault();
            escaped.current = false;
          }}
          style={BARE}
        >
          <Rows name={name} container={container} />
        </Menubar.Content>
      </Menubar.Portal>
    </Menubar.Menu>
  );
}

export function LiveMenus(): ReactNode {
  const t = useT();
  const open = useOpenMenu(({ menu }) => (menu && isBarMenu(menu.kind) ? menu.kind : ''));
  const [container, setContainer] = useState<HTMLElement | null>(null);
  useEffect(() => closeMenu, []);
  return (
    <>
      <Menubar.Root
        aria-label={t('desktop.menuBar')}
        value={open}
        onValueChange={(name) => (isBarMenu(name) ? openMenu(name) : closeMenu())}
        style={BAR}
      >
        {BAR_MENUS.map((name) => (
          <Menu key={name} name={name} container={container} />
        ))}
      </Menubar.Root>
      <div ref={setContainer} />
      <BackupOffer />
    </>
  );
}
