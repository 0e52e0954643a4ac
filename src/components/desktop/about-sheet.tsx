import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Column, Mark, Text } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/context/app';
import { useT } from '@/hooks';
import { goBack } from '@/operations/navigation';

export function AboutSheet(): ReactNode {
  const t = useT();
  const { device } = useServices();
  return (
    <Sheet
      isRoute
      title={t('desktop.commands.about')}
      subtitle={t('desktop.about.version', { version: device.appVersion })}
      leading={<Mark size={48} />}
      width={420}
      onClose={() => goBack()}
    >
      <Column gap="xs">
        <Text variant="strong">{t('desktop.about.promise')}</Text>
        <Text tone="supporting">{t('desktop.about.privacy')}</Text>
      </Column>
      <Button
        icon="shield-checkmark-outline"
        label={t('privacyPolicy.title')}
        onPress={() => router.replace('/privacy')}
      />
      <Text variant="fine">{t('desktop.about.credits')}</Text>
    </Sheet>
  );
}
