import { Children, type ReactNode } from 'react';

import { useLayout } from '@/context/layout';

import { Column, Row } from './stack';

/** Two `fill` fields side by side, or one above the other where there is no room. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const { narrow } = useLayout();
  if (narrow)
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
