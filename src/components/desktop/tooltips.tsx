import { useEffect, useState, type CSSProperties, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { findCommand, shortcutOf } from '@/commands/menu-items';
import { Row, Text } from '@/components/ui';
import { RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { grown } from '@/context/layout';
import { themedStyles, useTheme } from '@/hooks';

const DELAY_MS = 500;

/** Positions the tooltip beside a sidebar item, and otherwise below the control, or above it if there is no room. */
function placeBy(control: HTMLElement): CSSProperties {
  const { left, right, top, bottom } = control.getBoundingClientRect();
  if (control.closest('nav')) return { left: right + SPACE.md, top: (top + bottom) / 2, translate: '0 -50%' };
  const middle = (left + right) / 2;
  const across = `clamp(${SPACE.sm - middle}px, -50%, ${window.innerWidth - SPACE.sm - middle}px - 100%)`;
  return bottom + SPACE.huge < window.innerHeight
    ? { left: middle, top: bottom + SPACE.xs, translate: across }
    : { left: middle, top: top - SPACE.xs, translate: `${across} -100%` };
}

function Tooltip({ control }: { control: HTMLElement }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const command = findCommand(control.dataset.tooltip ?? '');
  const shortcut = command && shortcutOf(command);
  const label = control.ariaLabel ?? control.innerText;
  if (!shortcut && control.innerText.includes(label)) return null;
  return createPortal(
    // Hide the tooltip from screen readers, which have already announced the label.
    <div
      aria-hidden
      role="tooltip"
      style={{ position: 'fixed', width: 'max-content', pointerEvents: 'none', ...placeBy(control) }}
    >
      <Row gap="sm" style={styles.tip}>
        <Text variant="fine" color={theme.card}>
          {label}
        </Text>
        {shortcut && (
          <Text variant="fine" color={theme.strongLine}>
            {shortcut}
          </Text>
        )}
      </Row>
    </div>,
    document.body,
  );
}

/** Names the control that the mouse rests on or Tab has reached, with its key. One of these serves the whole page. */
export function Tooltips(): ReactNode {
  const [shown, setShown] = useState<HTMLElement | null>(null);

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: true, signal: listening.signal };
    let timer: ReturnType<typeof setTimeout> | undefined;
    let under: HTMLElement | null = null;

    const hide = (): void => {
      clearTimeout(timer);
      setShown(null);
    };
    const restOn = (target: EventTarget | null): void => {
      const control = target instanceof Element ? target.closest<HTMLElement>('[data-tooltip]') : null;
      if (control === under) return;
      under = control;
      hide();
      if (control) timer = setTimeout(() => control.checkVisibility() && setShown(control), DELAY_MS);
    };

    window.addEventListener('pointermove', (event) => event.pointerType === 'mouse' && restOn(event.target), options);
    window.addEventListener('pointerout', (event) => event.relatedTarget ?? restOn(null), options);
    window.addEventListener('keyup', (event) => /^(Tab|Arrow)/.test(event.key) && restOn(event.target), options);
    for (const type of ['pointerdown', 'keydown', 'scroll']) window.addEventListener(type, hide, options);
    return () => {
      listening.abort();
      clearTimeout(timer);
    };
  }, []);

  return shown && <Tooltip control={shown} />;
}

const useStyles = themedStyles((theme) => ({
  tip: {
    maxWidth: grown(320),
    paddingVertical: SPACE.xs + 1,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: theme.text,
    boxShadow: SHADOW.middle,
  },
}));
