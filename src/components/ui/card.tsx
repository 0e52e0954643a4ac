import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles } from '@/hooks';

import { Box } from './primitives';

/** The inset that lines a list's rules up with the text beside each icon. */
export const PAST_ICON = 52;

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <Box {...props} style={[styles.card, style]} />;
}

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  const styles = useStyles();
  return <Box style={[styles.divider, { marginLeft: inset }]} />;
}

/** One card that holds rows, with a line between each two. */
export function ListCard({ children, inset }: { children: ReactNode; inset?: number }): ReactNode {
  const styles = useStyles();
  const { narrow } = useLayout();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider inset={narrow ? 0 : inset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    gap: SPACE.md,
    paddingVertical: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
    boxShadow: SHADOW.low,
  },
  list: { gap: 0, paddingVertical: SPACE.xs },
  divider: { height: 1, backgroundColor: theme.line },
}));
