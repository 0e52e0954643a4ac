import type { ReactNode } from 'react';

import { Column, Text } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { useT } from '@/hooks';
import { goBack } from '@/operations/navigation';

const SECTIONS = ['stored', 'health', 'location', 'device', 'network', 'control'] as const;

export function PolicySheet(): ReactNode {
  const t = useT();
  return (
    <Sheet isRoute title={t('privacyPolicy.title')} width={560} onClose={() => goBack()}>
      {/* It holds no control, so it takes focus itself for the arrow keys to scroll it. */}
      <Column gap="lg" tabIndex={0} role="document" aria-label={t('privacyPolicy.title')}>
        <Text>{t('privacyPolicy.summary')}</Text>
        {SECTIONS.map((section) => (
          <Column key={section} gap="xs">
            <Text variant="strong" level={3}>
              {t(`privacyPolicy.sections.${section}.title`)}
            </Text>
            <Text tone="supporting">{t(`privacyPolicy.sections.${section}.text`)}</Text>
          </Column>
        ))}
        <Text variant="fine">{t('privacyPolicy.contact')}</Text>
      </Column>
    </Sheet>
  );
}
