import type { ReactNode } from 'react';

import { LeadingIcon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

export function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row top gap="sm">
      <LeadingIcon name={icon} size={17} />
      <Text variant="small" tone="supporting" fill>
        {text}
      </Text>
    </Row>
  );
}
