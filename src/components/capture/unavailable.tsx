import type { ReactNode } from 'react';

import { Button, Text } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { useT } from '@/hooks';
import { goBack } from '@/operations/navigation';

/** Stands in for a form whose tracker or entry is gone or can't be written to. */
export function Unavailable({ title, text }: { title?: string; text?: string }): ReactNode {
  const t = useT();
  const close = (): void => goBack('/trackers');
  return (
    <Sheet
      isRoute
      title={title ?? t('common.notFound.heading')}
      onClose={close}
      footer={<Button kind="main" label={t('common.back')} onPress={close} />}
    >
      <Text tone="supporting">{text ?? t('common.notFound.text')}</Text>
    </Sheet>
  );
}
