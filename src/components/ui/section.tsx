import type { ReactNode } from 'react';

import { Column, Row } from './stack';
import { Text } from './text';

interface SectionProps {
  title: string;
  /** Fine print under the content. */
  note?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, note, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Text variant="caps" level={2} fill>
          {title}
        </Text>
        {action}
      </Row>
      {children}
      {note !== undefined && <Text variant="fine">{note}</Text>}
    </Column>
  );
}
