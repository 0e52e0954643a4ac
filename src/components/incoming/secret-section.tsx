import type { ReactNode } from 'react';

import { IconButton, ListCard, Row } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch';
import { useServices } from '@/context/app';
import { notify } from '@/context/notices';
import { setPreference, usePreference } from '@/context/preferences';
import { ask } from '@/context/questions';
import { useT } from '@/hooks';
import { copyAndSay } from '@/operations/copy';
import { LINK_SECRET, makeLinkSecret } from '@/operations/log-links';

const SHOWN_CHARACTERS = 4;

export function SecretSection(): ReactNode {
  const t = useT();
  const { clipboard, crypto } = useServices();
  const secret = usePreference(LINK_SECRET);

  async function retire(how: 'replace' | 'remove'): Promise<void> {
    const answer = await ask({
      title: t(`incoming.secret.${how}Question`),
      message: t('incoming.secret.consequence'),
      answers: [{ value: how, label: t(`incoming.secret.${how}`), destructive: true }],
    });
    if (answer === 'remove') setPreference(LINK_SECRET, null);
    if (answer !== 'replace') return;
    makeLinkSecret(crypto);
    notify({ text: t('incoming.secret.replaced') });
  }

  return (
    <Section title={t('incoming.secret.title')} note={t('incoming.secret.note')}>
      <ListCard>
        <SwitchRow
          icon="flash"
          label={t('incoming.secret.allow')}
          detail={t('incoming.secret.allowDetail')}
          value={secret !== null}
          onChange={(on) => (on ? makeLinkSecret(crypto) : void retire('remove'))}
        />
        {secret !== null && (
          <ListRow
            icon="key"
            title={t('incoming.secret.name')}
            detail={t('incoming.secret.ending', { ending: secret.slice(-SHOWN_CHARACTERS) })}
            trailing={
              <Row gap="xs">
                <IconButton
                  icon="copy-outline"
                  label={t('incoming.secret.copy')}
                  onPress={() => copyAndSay(clipboard, secret, t('incoming.secret.copied'))}
                />
                <IconButton
                  icon="refresh"
                  label={t('incoming.secret.replace')}
                  onPress={() => void retire('replace')}
                />
              </Row>
            }
          />
        )}
      </ListCard>
    </Section>
  );
}
