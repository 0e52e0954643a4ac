import type { ReactNode } from 'react';

import { Button, FailureBanner } from '@/components/ui';
import { Fact } from '@/components/ui/fact';
import { Sheet } from '@/components/ui/sheet';
import { useT } from '@/hooks';
import type { Message } from '@/lib/text/problem';
import { chooseBackup, closeRestoring } from '@/operations/restoring';

export function RestoreFailure({ cause, untouched }: { cause: Message; untouched: boolean }): ReactNode {
  const t = useT();
  return (
    <Sheet
      title={t('backup.failed')}
      width={440}
      onClose={closeRestoring}
      footer={
        <Button kind="main" label={t('backup.chooseAnother')} dataSet={{ autofocus: true }} onPress={chooseBackup} />
      }
    >
      <FailureBanner failure={cause} />
      <Fact icon="shield-checkmark-outline" text={t(untouched ? 'backup.untouched' : 'backup.goesBack')} />
    </Sheet>
  );
}
