import type { ReactNode } from 'react';

import { Banner, Button, Card, Column, IconTile, ListCard, Row, Text } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { NAMED_COLORS } from '@/constants/colors';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useSync } from '@/context/sync';
import { useT, useTheme } from '@/hooks';
import { reviewOldFiles, setNewKey, showSyncKey, turnOffEncryption } from '@/operations/folder-encryption';

function EncryptionOffer(): ReactNode {
  const t = useT();
  const app = useApp();
  const { wide, cramped } = useLayout();
  return (
    <Card>
      <Row top gap="md">
        {!cramped && <IconTile icon="lock-open" color={NAMED_COLORS.orange} />}
        <Column fill>
          <Text variant="strong">{t('encryption.off.title')}</Text>
          <Text variant="small" tone="supporting">
            {t('encryption.off.text')}
          </Text>
        </Column>
      </Row>
      <Button
        icon="lock-closed"
        label={t('encryption.off.action')}
        onPress={() => void setNewKey(app)}
        style={wide && { alignSelf: 'flex-start' }}
      />
    </Card>
  );
}

function OldFilesBanner(): ReactNode {
  const t = useT();
  const app = useApp();
  const { plain, encrypted, withoutKey } = useSync((state) => state.oldFiles);
  if (plain + encrypted + withoutKey === 0) return null;
  const counts = [
    plain > 0 && t('encryption.oldFiles.plain', { count: plain }),
    encrypted + withoutKey > 0 && t('encryption.oldFiles.encrypted', { count: encrypted + withoutKey }),
  ];
  return (
    <Banner
      tone="warning"
      title={counts.filter(Boolean).join(' ')}
      text={t('encryption.oldFiles.advice')}
      action={{ label: t('encryption.oldFiles.review'), onPress: () => void reviewOldFiles(app) }}
    />
  );
}

export function EncryptionSection(): ReactNode {
  const t = useT();
  const app = useApp();
  const theme = useTheme();
  const { encrypted, failure, checkedAt } = useSync();
  const lacksKey = failure === 'needsKey';
  if (failure === 'turnedOff' || (!encrypted && checkedAt === null)) return null;

  const note = t(lacksKey ? 'encryption.lost.note' : 'encryption.on.note');
  return (
    <Section title={t(lacksKey ? 'encryption.lost.title' : 'encryption.title')} note={encrypted ? note : undefined}>
      {!failure && <OldFilesBanner />}
      {encrypted ? (
        <ListCard>
          {!lacksKey && (
            <ListRow
              icon="lock-closed"
              color={theme.good.graphic}
              title={t('encryption.on.title')}
              detail={t('encryption.on.text')}
            />
          )}
          {!lacksKey && (
            <ListRow
              icon="eye"
              title={t('encryption.show.title')}
              detail={t('encryption.show.detail')}
              onPress={() => void showSyncKey(app)}
            />
          )}
          <ListRow
            icon="key"
            title={t('encryption.change.title')}
            detail={t('encryption.change.detail')}
            onPress={() => void setNewKey(app)}
          />
          <ListRow
            icon="lock-open"
            color={NAMED_COLORS.orange}
            title={t('encryption.turnOff.title')}
            detail={t('encryption.turnOff.detail')}
            onPress={() => void turnOffEncryption(app)}
          />
        </ListCard>
      ) : (
        <EncryptionOffer />
      )}
    </Section>
  );
}
