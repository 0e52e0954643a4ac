import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { notifyFailure } from '@/context/notices';
import { useOpenedFile } from '@/context/opened-files';
import { useT } from '@/hooks';
import { templateOf } from '@/lib/library/recognise';
import { pickCheckinFile } from '@/operations/checkin-files';
import { goBack } from '@/operations/navigation';

import { AdoptForm } from './adopt-form';

export function SharedCheckin(): ReactNode {
  const t = useT();
  const app = useApp();
  const { wide } = useLayout();
  const { revision, name = '', definition, problem } = useOpenedFile();
  if (definition) {
    return (
      <AdoptForm
        key={revision}
        definition={definition}
        templateId={templateOf(definition)?.id}
        reuses={false}
        about={t('checkins.file.about')}
        saveLabel={t('checkins.file.add')}
        back="/checkins"
      />
    );
  }

  const title = t('checkins.file.title');
  const content = (
    <EmptyState
      compact={wide}
      icon={problem ? 'alert-circle-outline' : 'folder-open-outline'}
      title={problem ? t('checkins.file.failed', { name }) : t('checkins.file.none')}
      text={problem ? `${t(problem.key, problem.params)} ${t('checkins.file.untouched')}` : t('checkins.file.noneText')}
    >
      <Button
        kind="main"
        label={t('checkins.file.choose')}
        onPress={() => void pickCheckinFile(app).catch(notifyFailure)}
      />
    </EmptyState>
  );
  return wide ? (
    <Sheet isRoute title={title} onClose={() => goBack('/checkins')}>
      {content}
    </Sheet>
  ) : (
    <Screen title={title} back="/checkins">
      {content}
    </Screen>
  );
}
