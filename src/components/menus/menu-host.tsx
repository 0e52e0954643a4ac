import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { closeMenu, useOpenMenu, type MenuAnchor, type OpenMenu } from '@/commands/run';
import { Layer } from '@/components/ui/layer';
import { SPACE } from '@/constants/tokens';
import { grown, useLayout } from '@/context/layout';
import { useT } from '@/hooks';

import { MenuPanel } from './menu-row';
import { SheetMenu, TouchRows } from './touch-menu';
import { useMenu } from './use-menu';

const WIDTH = grown(300);

function HangingMenu({ menu, anchor }: { menu: OpenMenu; anchor: MenuAnchor }): ReactNode {
  const t = useT();
  const { title, groups } = useMenu(menu);
  const room = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [corner, setCorner] = useState('x' in anchor ? anchor : undefined);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!('x' in anchor)) anchor.measure((_x, _y, _width, tall, x, y) => setCorner({ x, y: y + tall }));
  }, [anchor]);

  const floor = room.height - insets.bottom - SPACE.sm;
  return (
    <Layer label={title} onClose={closeMenu}>
      <Pressable role="button" aria-label={t('common.close')} onPress={closeMenu} style={StyleSheet.absoluteFill} />
      {corner && (
        <MenuPanel
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={[
            styles.panel,
            {
              left: Math.min(corner.x, room.width - WIDTH - SPACE.sm),
              top: Math.min(corner.y, floor - height),
              maxHeight: floor - insets.top,
              opacity: height > 0 ? 1 : 0,
            },
          ]}
        >
          <ScrollView bounces={false}>
            <TouchRows groups={groups} />
          </ScrollView>
        </MenuPanel>
      )}
    </Layer>
  );
}

/** Shows the open menu as a sheet on a phone, or as a popover at its anchor on a tablet. */
export function MenuHost(): ReactNode {
  const { menu } = useOpenMenu();
  const { wide } = useLayout();
  if (!menu) return null;
  return wide && menu.anchor ? <HangingMenu menu={menu} anchor={menu.anchor} /> : <SheetMenu menu={menu} />;
}

const styles = StyleSheet.create({ panel: { position: 'absolute', width: WIDTH } });
