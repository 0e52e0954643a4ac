import type { Href } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, TOUCH_TARGET, WIDTHS } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';
import { useWindowTitle } from '@/hooks/use-window-title';
import { goBack } from '@/operations/navigation';

import { Backdrop } from './backdrop';
import { Boundary } from './boundary';
import { CLEAR_OF_FLOATING_BUTTON, FootRoom } from './foot-room';
import { IconButton } from './icon-button';
import { AboveKeyboard, PageScroll } from './keyboard';
import { Box } from './primitives';
import { Column, Row } from './stack';
import { Text } from './text';

export interface ScreenProps {
  title: string;
  summary?: string;
  /** Shows a back button, which leads here when there is nowhere to go back to. */
  back?: Href;
  /** True for a list shown beside its detail. The detail then sets the window's title. */
  embedded?: boolean;
  leading?: ReactNode;
  actions?: ReactNode;
  /** They take as much room as a back button and actions together, and go above a title that doesn't fit beside them. */
  manyActions?: boolean;
  /** The column's greatest width at the usual text size. It grows with the text. */
  maxWidth?: number;
  /** False where the content is a list that scrolls by itself. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  onScroll?: ScrollViewProps['onScroll'];
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
  children: ReactNode;
}

/** How many letters of a title fit at full size. A phone's header with a back button and actions has the least room. */
const SHORT_TITLE = { tight: { usual: 10, narrow: 8 }, roomy: { usual: 28, narrow: 17 } };
const PAGE_GAP = SPACE.lg;

function WindowTitle({ title }: { title: string }): ReactNode {
  useWindowTitle(title);
  return null;
}

/** The frame of every page: safe areas, the title that scrolls away, and a centred column. */
export function Screen({
  title,
  summary,
  back,
  embedded,
  leading,
  actions,
  manyActions,
  maxWidth = WIDTHS.column,
  scrolls = true,
  scrollRef,
  onScroll,
  footer,
  floating,
  children,
}: ScreenProps): ReactNode {
  const t = useT();
  const { wide, narrow, cramped, textScale, gutter } = useLayout();
  const insets = useSafeAreaInsets();

  const column = [styles.column, { maxWidth: maxWidth * textScale + 2 * gutter, paddingHorizontal: gutter }];
  const page = [column, styles.page, { paddingTop: wide ? SPACE.xl - SPACE.xs : SPACE.md }];
  const isRoomy = wide || !(manyActions || (back && actions));
  const isCrowded = title.length > SHORT_TITLE[isRoomy ? 'roomy' : 'tight'][narrow ? 'narrow' : 'usual'];
  const wraps = narrow && manyActions;
  const titleBelow = cramped && isCrowded && !isRoomy && !wraps;

  const heading = (
    <>
      <Text variant={isCrowded || wraps ? 'title' : 'heading'} level={1} numberOfLines={2}>
        {title}
      </Text>
      {summary !== undefined && (
        <Text variant="fine" numberOfLines={scrolls ? undefined : 2}>
          {summary}
        </Text>
      )}
    </>
  );
  const content = (
    <>
      <Row gap="sm" style={[styles.header, wraps && styles.wrapping]}>
        {back && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={() => goBack(back)} style={styles.back} />
        )}
        {!narrow && leading}
        <Column fill={!wraps} style={wraps && styles.whole}>
          {!titleBelow && heading}
        </Column>
        {wide || !actions ? actions : <Row style={styles.icons}>{actions}</Row>}
      </Row>
      {titleBelow && <Column style={styles.underButtons}>{heading}</Column>}
      <Boundary>{children}</Boundary>
    </>
  );

  return (
    <Backdrop
      style={{ paddingTop: wide ? 0 : insets.top, paddingLeft: wide ? 0 : insets.left, paddingRight: insets.right }}
    >
      {scrolls ? (
        <PageScroll ref={scrollRef} onScroll={onScroll} scrollEventThrottle={16} contentContainerStyle={page}>
          {content}
          <FootRoom least={(floating ? CLEAR_OF_FLOATING_BUTTON : SPACE.xl + insets.bottom) - PAGE_GAP} />
        </PageScroll>
      ) : (
        <Column fill style={page}>
          {content}
        </Column>
      )}
      {footer !== undefined && (
        <AboveKeyboard>
          <Box style={[column, styles.footer, { paddingBottom: Math.max(insets.bottom, SPACE.lg) }]}>{footer}</Box>
        </AboveKeyboard>
      )}
      {floating}
      {!embedded && <WindowTitle title={title} />}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
  page: { flexGrow: 1, gap: PAGE_GAP },
  header: { minHeight: TOUCH_TARGET },
  wrapping: { flexWrap: 'wrap-reverse', justifyContent: 'flex-end', columnGap: 0, rowGap: 0 },
  whole: { flexGrow: 1, maxWidth: '100%' },
  // A phone's actions are bare icons, and the last lines up with the edge of the cards.
  icons: { marginRight: -SPACE.sm },
  underButtons: { marginTop: -PAGE_GAP },
  back: { marginLeft: -SPACE.md, marginRight: -SPACE.xs },
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm },
});
