import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION, RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { grown, useLayout } from '@/context/layout';
import { themedStyles, useT } from '@/hooks';

import { IconButton } from './icon-button';
import { Layer } from './layer';
import type { LayerProps } from './layer/types';
import { entrance } from './motion';
import { Moving } from './motion/moving';
import { SheetFailure } from './notice-bar';
import { Box } from './primitives';
import { Column, Row } from './stack';
import { Text } from './text';
import { useDragToClose } from './use-drag-to-close';

export interface SheetProps extends Omit<LayerProps, 'label'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stays under the title while the content scrolls. */
  pinned?: ReactNode;
  /** Buttons: stacked on a phone, and in a row at the right of a dialog. */
  footer?: ReactNode;
  /** A second pane beside the content of a dialog. Phones leave it out. */
  aside?: ReactNode;
  width?: number;
  /** Mod+Enter. */
  onSubmit?(): void;
}

const ASIDE_WIDTH = 330;
const DIM = entrance({ opacity: 0 }, DURATION.quick);
const GROW = entrance({ opacity: 0.6, transform: 'scale(0.97)' }, DURATION.press);
const RISE = entrance({ opacity: 0.6, transform: 'translateY(80px)' }, DURATION.quick);

/** A sheet on a phone and a centred dialog in a wide window. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  leading,
  trailing,
  pinned,
  footer,
  aside,
  width = 480,
  onSubmit,
  onKey,
  children,
  ...layer
}: SheetProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { wide, dense, narrow, cramped, textScale } = useLayout();
  const insets = useSafeAreaInsets();
  const drag = useDragToClose(layer.onClose);
  const [scrolled, setScrolled] = useState(false);
  const forThumbs = dense ? 0 : SPACE.xl;
  const sides = wide ? styles.dialogSides : styles.sheetSides;
  const finePrint = subtitle !== undefined && (
    <Text variant="fine" style={styles.finePrint}>
      {subtitle}
    </Text>
  );

  const handleKey = (event: KeyboardEvent<HTMLElement>): void => {
    if (!onSubmit || event.key !== 'Enter' || !(event.metaKey || event.ctrlKey)) return onKey?.(event);
    event.preventDefault();
    event.stopPropagation();
    onSubmit();
  };

  return (
    <Layer {...layer} label={title} onKey={handleKey}>
      <Moving motion={DIM} style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={layer.onClose} style={styles.outside} />
      </Moving>
      <Moving
        motion={wide ? GROW : RISE}
        style={[styles.stage, wide ? styles.centred : { paddingTop: insets.top + SPACE.xl }]}
      >
        <Animated.View
          style={[
            styles.panel,
            wide
              ? [styles.dialog, { maxWidth: (width + forThumbs) * textScale }]
              : { paddingBottom: insets.bottom, transform: [{ translateY: drag.offset }] },
          ]}
        >
          <Box style={styles.panes}>
            <Column fill>
              <Box {...(!wide && drag.handlers)} style={[styles.header, sides, wide && styles.dialogHeader]}>
                {!wide && <Box style={styles.handle} />}
                <Row gap="md">
                  {!cramped && !(narrow && trailing) && leading}
                  <Column fill>
                    <Text variant={leading ? 'subheading' : 'title'} level={2} numberOfLines={3}>
                      {title}
                    </Text>
                    {!cramped && finePrint}
                  </Column>
                  {!cramped && trailing}
                  <IconButton icon="close" label={t('common.close')} onPress={layer.onClose} style={styles.close} />
                </Row>
                {pinned}
                {scrolled && <Box style={styles.edge} />}
              </Box>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
                contentContainerStyle={[styles.content, sides]}
              >
                {cramped && (finePrint || trailing) && (
                  <Row gap="sm" wrap>
                    {finePrint}
                    {trailing}
                  </Row>
                )}
                {children}
              </ScrollView>
            </Column>
            {wide && aside !== undefined && (
              <ScrollView
                style={[styles.aside, { width: (ASIDE_WIDTH + forThumbs) * textScale }]}
                contentContainerStyle={styles.asideContent}
              >
                {aside}
              </ScrollView>
            )}
          </Box>
          {footer !== undefined && <Box style={[styles.footer, sides, wide && styles.dialogFooter]}>{footer}</Box>}
        </Animated.View>
      </Moving>
      <SheetFailure />
    </Layer>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: theme.scrim },
  outside: { flex: 1, cursor: 'auto' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', padding: SPACE.xl },
  panel: {
    width: '100%',
    maxWidth: grown(640),
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.card,
    boxShadow: SHADOW.high,
  },
  dialog: { borderRadius: RADIUS.sheet, borderWidth: 1, borderColor: theme.dark ? theme.strongLine : theme.line },
  panes: { flexDirection: 'row', flexShrink: 1 },
  sheetSides: { paddingHorizontal: SPACE.lg },
  dialogSides: { paddingHorizontal: SPACE.xl },
  header: { gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1, backgroundColor: theme.line },
  dialogHeader: { paddingTop: SPACE.xl - SPACE.xs },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: RADIUS.round, backgroundColor: theme.strongLine },
  finePrint: { flexShrink: 1 },
  close: { marginHorizontal: -SPACE.sm },
  content: { gap: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.xl - SPACE.xs },
  aside: {
    flexGrow: 0,
    flexShrink: 0,
    borderLeftWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.page,
  },
  asideContent: { gap: SPACE.xl, padding: SPACE.xl },
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  dialogFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: SPACE.lg,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
}));
