import type { ReactNode } from 'react';

import { KEEP_FIELD_FOCUS } from '@/components/capture/assist';
import { Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { themedStyles, useT } from '@/hooks';
import type { Sign } from '@/lib/formulas/stored';
import { SIGN_SPELLINGS } from '@/lib/formulas/text';

const KEYS = { plus: '+', minus: '-', times: '*', divide: '/', open: '(', close: ')' } as const;

/** The signs that a phone's keyboard spreads over two pages. */
export function OperatorKeys({ onSign }: { onSign(sign: Sign): void }): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <Row {...KEEP_FIELD_FOCUS} gap="xs" role="group" aria-label={t('formulas.keys')}>
      {(Object.keys(KEYS) as (keyof typeof KEYS)[]).map((key) => (
        <Touchable
          key={key}
          label={t(`formulas.signs.${key}`)}
          haptic="tick"
          pressedScale={0.92}
          onPress={() => onSign(KEYS[key])}
          style={styles.key}
        >
          <Text variant="title" tone="tint" style={styles.sign}>
            {SIGN_SPELLINGS[KEYS[key]][0]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  key: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: theme.tint.wash,
  },
  sign: { fontWeight: '500', marginBottom: SPACE.xs / 2 },
}));
