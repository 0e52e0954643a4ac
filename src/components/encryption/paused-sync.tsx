import type { ReactNode } from 'react';

import { Banner, Button, Row, Text } from '@/components/ui';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';
import { enterSyncKey, setNewKey, turnOffEncryption } from '@/operations/folder-encryption';

import { KeyForm } from './key-form';

export function KeyNeeded(): ReactNode {
  const t = useT();
  const app = useApp();
  return (
    <>
      <Text tone="supporting">{t('sync.failure.needsKey.text')}</Text>
      <KeyForm label={t('encryption.key.sync')} onKey={(key) => enterSyncKey(app, key)} />
    </>
  );
}

export function TurnedOffElsewhere(): ReactNode {
  const t = useT();
  const app = useApp();
  const shared = !useLayout().wide && { flexGrow: 1 };
  return (
    <>
      <Banner tone="warning" text={t('sync.failure.turnedOff.text')} />
      <Row gap="sm" wrap>
        <Button kind="main" label={t('encryption.turnedOff.keep')} onPress={() => void setNewKey(app)} style={shared} />
        <Button label={t('encryption.turnedOff.accept')} onPress={() => void turnOffEncryption(app)} style={shared} />
      </Row>
    </>
  );
}
