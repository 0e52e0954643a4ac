import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

export function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row top gap="sm">
      <Icon name={icon} size={17} />
      <Text variant="small" tone="supporting" fill>
        {text}
      </Text>
    </Row>
  );
}
