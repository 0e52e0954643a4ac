import type { ReactNode } from 'react';

import { useLayout } from '@/context/layout';

import { Column, Row } from './stack';
import { Text } from './text';

const LEAST_TITLE_WIDTH = 110;

interface SectionProps {
  title: string;
  /** Fine print under the content. */
  note?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, note, action, children }: SectionProps): ReactNode {
  const { textScale } = useLayout();
  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        <Text variant="caps" level={2} style={{ flexGrow: 1, flexShrink: 1, flexBasis: LEAST_TITLE_WIDTH * textScale }}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
      {note !== undefined && <Text variant="fine">{note}</Text>}
    </Column>
  );
}
