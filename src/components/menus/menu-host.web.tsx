import * as Dropdown from '@radix-ui/react-dropdown-menu';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { returnFocus } from '@/commands/page-items';
import { closeMenu, useOpenMenu, type OpenMenu } from '@/commands/run';
import { isBarMenu } from '@/commands/types';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';

import { foldForTouch } from './fold-for-touch';
import { BARE, hasMouse, PointerRows } from './pointer-rows';
import { SheetMenu } from './touch-menu';
import { useMenu } from './use-menu';

// Takes the click that closes the menu, and keeps the page from scrolling under it.
const COVER: CSSProperties = { position: 'fixed', inset: 0, pointerEvents: 'auto' };

function boxOf({ anchor }: OpenMenu): DOMRect {
  if (anchor && 'x' in anchor) return new DOMRect(anchor.x, anchor.y);
  const element = anchor instanceof Element ? anchor : document.activeElement;
  if (element && element !== document.body) return element.getBoundingClientRect();
  return new DOMRect(window.innerWidth / 2, window.innerHeight / 3);
}

function PointerMenu({ menu }: { menu: OpenMenu }): ReactNode {
  const t = useT();
  const { title, groups } = useMenu(menu);
  const [{ left, top, width, height }] = useState(() => boxOf(menu));
  const [cover, setCover] = useState<HTMLElement | null>(null);
  return createPortal(
    <section ref={setCover} aria-label={t('common.menu')} style={COVER}>
      <Dropdown.Trigger
        aria-label={title}
        style={{ all: 'unset', position: 'fixed', visibility: 'hidden', left, top, width, height }}
      />
      <Dropdown.Content
        loop
        side={width > 0 ? 'bottom' : 'right'}
        align={width > 0 ? 'end' : 'start'}
        sideOffset={SPACE.xs}
        collisionPadding={SPACE.sm}
        onCloseAutoFocus={(event) => {
          event.preventDefault();
          if (document.activeElement === document.body) returnFocus();
        }}
        style={BARE}
      >
        <PointerRows kit={Dropdown} container={cover} groups={hasMouse() ? groups : foldForTouch(groups, t)} />
      </Dropdown.Content>
    </section>,
    document.body,
  );
}

/** Shows the open context menu: at the pointer, or as a sheet on a phone. The menu bar shows its own. */
export function MenuHost(): ReactNode {
  const { menu } = useOpenMenu();
  const { wide } = useLayout();
  const open = menu !== null && !isBarMenu(menu.kind);
  if (open && !wide && !hasMouse()) return <SheetMenu menu={menu} />;
  // The root stays mounted, because it must see the opening key press in order to focus the first row.
  return (
    <Dropdown.Root open={open} modal={false} onOpenChange={closeMenu}>
      {open && <PointerMenu menu={menu} />}
    </Dropdown.Root>
  );
}
