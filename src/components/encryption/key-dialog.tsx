import { strToU8 } from 'fflate';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Column, Row, Text } from '@/components/ui';
import { Fact } from '@/components/ui/fact';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/context/app';
import { useKeyDialog, type KeyToKeep } from '@/context/key-dialog';
import { useLayout } from '@/context/layout';
import { notifyFailure } from '@/context/notices';
import { useSync } from '@/context/sync';
import { useT } from '@/hooks';
import { fileName } from '@/lib/files/file-name';

import { KeyField } from './key-field';
import { KeyForm } from './key-form';

function KeepKeySheet({ purpose, label, text, close }: KeyToKeep & { close(isDone: boolean): void }): ReactNode {
  const t = useT();
  const { wide } = useLayout();
  const { clipboard, files } = useServices();
  const outdated = useSync((state) => state.outdatedDevices);
  const [copied, setCopied] = useState(false);
  const name = t(`encryption.key.${label}`);
  const changesFolder = purpose === 'encrypt' || purpose === 'change';

  const save = (): Promise<void> =>
    files.handOver({ name: fileName(`Notchbook ${name}`, 'txt'), mimeType: 'text/plain', bytes: strToU8(`${text}\n`) });

  return (
    <Sheet
      title={t(`encryption.keep.${purpose}`)}
      onClose={() => close(false)}
      footer={
        <>
          {wide && purpose !== 'show' && <Button label={t('common.cancel')} onPress={() => close(false)} />}
          <Button
            kind="main"
            size="large"
            label={t(purpose === 'show' ? 'encryption.key.done' : 'encryption.key.saved')}
            onPress={() => close(true)}
          />
        </>
      }
    >
      {changesFolder && outdated.length > 0 && (
        <Banner tone="warning" text={t('encryption.keep.outdated', { devices: outdated.join(', ') })} />
      )}
      <Column gap="sm">
        <KeyField label={name} value={text} readOnly selectTextOnFocus />
        <Row gap="sm" wrap>
          <Button
            icon={copied ? 'checkmark' : 'copy-outline'}
            label={t(copied ? 'encryption.key.copied' : 'encryption.key.copy')}
            dataSet={{ autofocus: true }}
            onPress={() => void clipboard.copyText(text).then(() => setCopied(true), notifyFailure)}
            style={!wide && styles.shared}
          />
          <Button
            icon="download-outline"
            label={t('encryption.key.save')}
            onPress={() => void save().catch(notifyFailure)}
            style={!wide && styles.shared}
          />
        </Row>
      </Column>
      <Column gap="sm">
        <Fact icon="key-outline" text={t('encryption.keep.advice')} />
        <Fact icon="alert-circle-outline" text={t('encryption.keep.noReset')} />
        {changesFolder && <Fact icon="phone-portrait-outline" text={t('encryption.keep.others')} />}
      </Column>
    </Sheet>
  );
}

export function KeyDialog(): ReactNode {
  const t = useT();
  const { open } = useKeyDialog();
  if (open?.step !== 'ask') return open && <KeepKeySheet {...open} />;
  const { purpose, accept, close } = open;
  return (
    <Sheet title={t(`encryption.ask.${purpose}.title`)} onClose={() => close(false)}>
      <Text tone="supporting">{t(`encryption.ask.${purpose}.text`)}</Text>
      <KeyForm
        label={t(purpose === 'backup' ? 'encryption.key.either' : 'encryption.key.sync')}
        onKey={(key) => accept(key).then(() => close(true))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ shared: { flexGrow: 1 } });
