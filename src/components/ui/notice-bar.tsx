import { useEffect, useId, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { DURATION, RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { grown, useLayout } from '@/context/layout';
import { isAppLocked } from '@/context/lock';
import { notify, useNotice, type Notice } from '@/context/notices';
import { themedStyles, useTheme } from '@/hooks';

import { Button } from './button';
import { Icon } from './icon';
import { entrance } from './motion';
import { Moving } from './motion/moving';
import { Box } from './primitives';
import { Text } from './text';

const SHOWN_MS = 5000;
const FAILURE_SHOWN_MS = 10_000;
const RISE = entrance({ opacity: 0, transform: 'translateY(16px)' }, DURATION.quick);

function Bar({ notice }: { notice: Notice }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { cramped } = useLayout();
  const [held, setHeld] = useState(false);

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && !isAppLocked()) AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice]);

  useEffect(() => {
    if (held) return;
    const timer = setTimeout(() => notify(null), notice.failure ? FAILURE_SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, held]);

  return (
    <Moving motion={RISE} style={[styles.bar, cramped && styles.stacked]}>
      {notice.failure && !cramped && <Icon name="alert-circle" color={theme.danger.text} />}
      <Text variant="medium" style={styles.text}>
        {notice.text}
      </Text>
      {notice.action && (
        <Box onPointerEnter={() => setHeld(true)} onPointerLeave={() => setHeld(false)} style={styles.atEnd}>
          <Button
            kind="plain"
            label={notice.action.label}
            onPress={() => {
              notify(null);
              notice.action?.run();
            }}
            style={styles.action}
          />
        </Box>
      )}
    </Moving>
  );
}

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** A sheet covers the page's bar, so the topmost one shows a failure itself: at the top, unless `inline`. */
export function SheetFailure({ inline }: { inline?: boolean }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const id = useId();
  const failure = useNotice(({ notice }) => (notice?.failure ? notice : null));
  const shows = useOpenSheets(({ ids }) => failure !== null && ids.at(-1) === id);

  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!failure || !shows) return null;
  return (
    <Box role="alert" aria-live="assertive" style={inline ? styles.inline : [styles.place, { top: top + SPACE.lg }]}>
      <Bar notice={failure} />
    </Box>
  );
}

interface NoticeBarProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  /** It takes room of its own, and covers nothing. */
  inline?: boolean;
}

export function NoticeBar({ inline, style, onLayout }: NoticeBarProps): ReactNode {
  const styles = useStyles();
  const { notice } = useNotice();
  const inSheet = useOpenSheets(({ ids }) => notice?.failure && ids.length > 0);
  return (
    <Box role="status" aria-live="polite" onLayout={onLayout} style={[!(inline && notice) && styles.place, style]}>
      {notice && !inSheet && <Bar notice={notice} />}
    </Box>
  );
}

const useStyles = themedStyles((theme) => ({
  place: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'box-none' },
  inline: { maxWidth: '100%', marginTop: SPACE.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    flexGrow: 1,
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.strongLine,
    backgroundColor: theme.dark ? theme.inset : theme.card,
    boxShadow: SHADOW.high,
  },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  text: { flexGrow: 1, flexShrink: 1, maxWidth: grown(440), paddingVertical: SPACE.sm - 2 },
  atEnd: { marginLeft: 'auto' },
  action: { marginRight: -SPACE.sm, paddingHorizontal: SPACE.sm },
}));
