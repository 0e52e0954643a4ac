import { Children, type ReactNode } from 'react';

import { useLayout } from '@/hooks/use-layout';

import { Column, Row } from './stack';

/** Two `fill` fields side by side, or one above the other where large text leaves no room. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const { cramped } = useLayout();
  if (cramped)
    return (
      <Column gap="md">
        {Children.map(children, (field) => (
          <Row>{field}</Row>
        ))}
      </Column>
    );
  return (
    <Row gap="md" top>
      {children}
    </Row>
  );
}
