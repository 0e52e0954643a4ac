import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { closeMenu, type OpenMenu } from '@/commands/run';
import { IconTile, Touchable } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useT } from '@/hooks';

import { foldForTouch } from './fold-for-touch';
import { MenuRow, MenuRule, type MenuLine } from './menu-row';
import { useMenu } from './use-menu';

/** Touch-sized menu rows. A submenu replaces its parent menu. */
export function TouchRows({ groups }: { groups: MenuLine[][] }): ReactNode {
  const t = useT();
  const [choices, setChoices] = useState<MenuLine[]>();
  const back: MenuLine = { label: t('common.back'), icon: 'chevron-back', run: () => setChoices(undefined) };

  const press = (line: MenuLine): void => {
    if (line.choices) return setChoices(line.choices);
    if (line !== back) closeMenu();
    line.run();
  };

  return (choices ? [[back], choices] : foldForTouch(groups, t)).map((group, index) => (
    <Fragment key={index}>
      {index > 0 && <MenuRule />}
      {group.map((line, place) => (
        <Touchable
          key={place}
          label={line.label}
          role={line.checked === undefined ? 'button' : 'checkbox'}
          aria-checked={line.checked}
          disabled={line.disabled}
          pressedScale={0.985}
          onPress={() => press(line)}
          style={styles.row}
        >
          <MenuRow line={line} />
        </Touchable>
      ))}
    </Fragment>
  ));
}

export function SheetMenu({ menu }: { menu: OpenMenu }): ReactNode {
  const { title, owner, groups } = useMenu(menu);
  return (
    <Sheet
      title={title}
      leading={owner && <IconTile icon={owner.icon} color={owner.color} />}
      width={380}
      onClose={closeMenu}
    >
      <View style={styles.rows}>
        <TouchRows groups={groups} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.xs }, row: { borderRadius: RADIUS.sm } });
