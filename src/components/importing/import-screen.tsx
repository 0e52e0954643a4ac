import { useEffect, useState, type ReactNode } from 'react';

import { Button, EmptyState, ProgressBar, type ButtonProps } from '@/components/ui';
import { FormScreen } from '@/components/ui/form-screen';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useLongWork } from '@/context/long-work';
import { useImportInput } from '@/context/opened-files';
import { PERIOD, setPreference } from '@/context/preferences';
import { useT } from '@/hooks';
import { chooseImportFile } from '@/operations/importing';
import { goBack, goToPage } from '@/operations/navigation';
import { startImport } from '@/operations/run-import';
import type { IncomingFile } from '@/platform/file-picker/types';
import { countWritten } from '@/transfer/import/outcome';
import type { Choices } from '@/transfer/import/plan';
import type { Answers } from '@/transfer/import/questions';

import { CheckinList } from './checkin-list';
import { ColumnRoles } from './column-roles';
import { LeftOut } from './left-out';
import { Questions } from './questions';
import { RowLists } from './row-lists';
import { Summary } from './summary';
import { TargetList } from './target-list';
import { usePlan } from './use-plan';

const BACK = '/settings/data';

/** The choices made for imports that failed or were cancelled, ready for the same file's next try. */
const unfinished = new Map<string, Choices>();
const keyOf = (input: IncomingFile | string | null): string =>
  typeof input === 'string' ? input : `${input?.name} ${input?.size}`;

function Preview({ input }: { input: IncomingFile | string | null }): ReactNode {
  const t = useT();
  const app = useApp();
  const { wide } = useLayout();
  const waiting = useLongWork(({ background }) => background?.shown);
  const [choices, setChoices] = useState(() => unfinished.get(keyOf(input)) ?? {});
  const { plan, failure, settled, share } = usePlan(input, choices);
  const answer = (more: Answers): void => setChoices({ ...choices, answers: { ...choices.answers, ...more } });
  const chooseFile = (): void => void chooseImportFile(app);
  const heading = {
    title: t('importing.title'),
    subtitle: typeof input === 'string' ? t('importing.pasted') : input?.name,
    back: BACK,
  } as const;

  if (!plan) {
    return (
      <FormScreen
        {...heading}
        failure={undefined}
        onSave={chooseFile}
        saveLabel={t(input === null ? 'importing.choose' : 'importing.chooseAnother')}
        saveButton={{ icon: 'folder-open-outline', kind: input === null || failure ? 'main' : 'quiet' }}
      >
        {input === null ? (
          <EmptyState icon="download-outline" title={t('importing.start.title')} text={t('importing.start.text')} />
        ) : failure ? (
          <EmptyState
            icon="alert-circle-outline"
            title={t('importing.refused')}
            text={t(failure.key, failure.params)}
          />
        ) : (
          <EmptyState icon="document-text-outline" title={t('importing.reading')}>
            <ProgressBar label={t('importing.reading')} share={share} />
          </EmptyState>
        )}
      </FormScreen>
    );
  }

  const count = countWritten(plan);
  const ready = settled && !failure;
  const confirm = (): void => {
    if (!ready) return;
    if (count === 0) return goBack(BACK);
    // Switch to all time, since the imported history may have nothing in the current period.
    setPreference(PERIOD, 'all');
    goToPage('/trackers');
    unfinished.set(keyOf(input), choices);
    void startImport(app, plan).then((done) => done && unfinished.delete(keyOf(input)));
  };
  const button: Partial<ButtonProps> = { disabled: !ready, ...(count > 0 && { icon: 'download-outline' }) };
  const summary = <Summary plan={plan} share={settled ? 0 : share} />;
  const columns = plan.contents.tables.map((table, _, { length }) => (
    <ColumnRoles
      key={table.columns[0].id}
      title={length === 1 ? t('importing.columns.title') : t('importing.columns.ofTable', { name: table.title })}
      columns={table.columns}
      onAnswer={answer}
    />
  ));
  return (
    <FormScreen
      {...heading}
      width={920}
      failure={waiting ? { key: 'importing.problem.busy' } : failure}
      onSave={confirm}
      saveLabel={count > 0 ? t('importing.confirm', { count }) : t('common.done')}
      saveButton={button}
      footer={wide && <Button size="large" label={t('importing.chooseAnother')} onPress={chooseFile} />}
      aside={
        <>
          {summary}
          {columns}
        </>
      }
    >
      <LeftOut plan={plan} />
      {!wide && summary}
      <Questions questions={plan.questions} given={choices.answers} onAnswer={answer} />
      <TargetList plan={plan} choices={choices.targets} onChange={(targets) => setChoices({ ...choices, targets })} />
      <CheckinList checkins={plan.checkins} given={choices.answers} onAnswer={answer} />
      <RowLists plan={plan} />
      {!wide && columns}
    </FormScreen>
  );
}

export function ImportScreen(): ReactNode {
  const { input, revision } = useImportInput();
  useEffect(() => {
    useImportInput.setState({ previewOpen: true });
    return () => useImportInput.setState({ previewOpen: false });
  }, []);
  return <Preview key={revision} input={input} />;
}
