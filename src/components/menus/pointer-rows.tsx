import type * as Dropdown from '@radix-ui/react-dropdown-menu';
import { Fragment, useState, type CSSProperties, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { returnFocus } from '@/commands/page-items';
import { SPACE } from '@/constants/tokens';

import { MenuPanel, MenuRow, MenuRule, type MenuLine } from './menu-row';

interface Parts {
  /** Radix's menu bar and drop-down menu each have their own copy of the same parts. */
  kit: Pick<typeof Dropdown, 'Item' | 'CheckboxItem' | 'Sub' | 'SubTrigger' | 'SubContent' | 'Portal'>;
  /** Where submenus are drawn: outside the menu, which would clip them, and inside its landmark. */
  container: HTMLElement | null;
}

export const BARE: CSSProperties = { outline: 'none', userSelect: 'none', cursor: 'default' };
const WITHIN_WINDOW = { maxHeight: 'var(--radix-popper-available-height)', overflowY: 'auto' } as unknown as ViewStyle;

export const hasMouse = (): boolean => !window.matchMedia('(pointer: coarse)').matches;

function PointerRow({ kit: Kit, container, line, indented }: Parts & { line: MenuLine; indented: boolean }): ReactNode {
  const [focused, setFocused] = useState(false);
  const [open, setOpen] = useState(false);
  const row = {
    disabled: line.disabled,
    textValue: line.label,
    'aria-keyshortcuts': line.shortcut?.replaceAll(' ', '+'),
    style: line.disabled ? { ...BARE, opacity: 0.45 } : BARE,
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
    children: <MenuRow line={line} compact={hasMouse()} highlighted={focused || open} indented={indented} />,
  };

  // Focus goes back first, so that a dialog that the command opens knows where to return it.
  const choose = (): void => {
    returnFocus();
    line.run();
  };

  if (line.choices) {
    return (
      <Kit.Sub open={open} onOpenChange={setOpen}>
        <Kit.SubTrigger {...row} />
        <Kit.Portal container={container}>
          <Kit.SubContent
            loop
            sideOffset={SPACE.xs}
            alignOffset={-SPACE.xs - 1}
            collisionPadding={SPACE.sm}
            style={BARE}
          >
            <PointerRows kit={Kit} container={container} groups={[line.choices]} />
          </Kit.SubContent>
        </Kit.Portal>
      </Kit.Sub>
    );
  }
  if (line.checked === undefined) return <Kit.Item {...row} onSelect={choose} />;
  return <Kit.CheckboxItem {...row} checked={line.checked} onSelect={choose} />;
}

export function PointerRows({ groups, ...parts }: Parts & { groups: MenuLine[][] }): ReactNode {
  const indented = groups.flat().some(({ checked }) => checked !== undefined);
  return (
    <MenuPanel role="group" tabIndex={0} style={WITHIN_WINDOW}>
      {groups.map((group, index) => (
        <Fragment key={index}>
          {index > 0 && <MenuRule />}
          {group.map((line, place) => (
            <PointerRow key={place} {...parts} line={line} indented={indented} />
          ))}
        </Fragment>
      ))}
    </MenuPanel>
  );
}
