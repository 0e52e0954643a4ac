import { dequal } from 'dequal';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { createRule, editRule } from '@/actions/automations/save';
import { NotFound } from '@/components/nav/not-found';
import { Button, Card, Divider, Row, Text } from '@/components/ui';
import { FormGroup, FormScreen } from '@/components/ui/form-screen';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { asProblem } from '@/context/notices';
import { useCatalog, useFormatContext } from '@/hooks';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave } from '@/hooks/use-save';
import { formOf, readForm, type RuleForm } from '@/lib/automations/form';
import { ruleProblems } from '@/lib/automations/problems';
import { openTrackerOf, type Rule } from '@/lib/automations/rules';
import { isLoggable } from '@/lib/kinds';
import { changedFields } from '@/lib/records/changed-fields';
import { refuseInvalid } from '@/lib/text/problem';
import { obtainAccessFor } from '@/operations/automation-access';
import { settlesBacklogOf } from '@/operations/automation-backlog';
import { deleteRuleOperation } from '@/operations/automations';
import { goBack } from '@/operations/navigation';
import type { Operation } from '@/operations/perform';

import { familyOf, useWhereItRuns } from './families';
import { ActionFields, TriggerFields } from './rule-fields';
import { RulePreview } from './rule-preview';
import { RuleSentence } from './rule-sentence';

const LIST = '/automations';

function RuleEditor({ saved, targetTrackerId }: { saved?: Rule; targetTrackerId?: string }): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const { t } = format;
  const { wide } = useLayout();
  const whereItRuns = useWhereItRuns();
  const { save, errors, failure, clear } = useSave();
  const [opened] = useState(() => formOf(format, saved ?? { targetTrackerId }));
  const [form, setForm] = useState(opened);
  const release = useLeaveGuard(!dequal(form, opened));
  const { fields, unread } = readForm(format, form);
  // If the form scrolls, an invalid field may be off screen, so its error is also shown for the whole form.
  const scrolls = !wide || familyOf(form.trigger) === 'place';

  const set = (change: Partial<RuleForm>): void => {
    clear();
    setForm((current) => ({ ...current, ...change }));
  };

  const leave = (): void => {
    release();
    goBack(LIST);
  };

  const operation: Operation<Rule> = {
    name: { key: saved ? 'automations.operations.edit' : 'automations.operations.create' },
    async write(tx) {
      refuseInvalid({ ...ruleProblems(tx.catalog, fields, tx.locale, saved?.id), ...unread });
      if (!saved) return createRule(tx, fields);
      return editRule(tx, saved.id, changedFields(readForm(format, opened).fields, fields));
    },
    notice: () => t('automations.notices.saved'),
  };

  const submit = (): void =>
    save(
      async () => (!saved || (await settlesBacklogOf(app, saved.id)) ? operation : undefined),
      (rule) => {
        leave();
        obtainAccessFor(app, rule).catch(asProblem);
      },
    );

  const remove = saved && (
    <Button
      kind="warn"
      icon="trash-outline"
      label={t('automations.form.delete')}
      onPress={() => save(deleteRuleOperation(saved.id), leave)}
    />
  );

  return (
    <FormScreen
      title={t(saved ? 'automations.form.edit' : 'automations.form.add')}
      back={LIST}
      width={860}
      failure={failure ?? (scrolls ? Object.values(errors).find(Boolean) : undefined)}
      onSave={submit}
      aside={<RulePreview rule={fields} />}
      footer={wide && <Row fill>{remove}</Row>}
    >
      {!wide && (
        <Card>
          <RuleSentence rule={fields} />
        </Card>
      )}
      <FormGroup>
        <TriggerFields form={form} errors={errors} set={set} />
      </FormGroup>
      {wide && <Divider />}
      <FormGroup>
        <ActionFields form={form} errors={errors} set={set} />
      </FormGroup>
      {!wide && <Text variant="fine">{whereItRuns(familyOf(form.trigger))}</Text>}
      {!wide && remove}
    </FormScreen>
  );
}

export function NewAutomation(): ReactNode {
  const { tracker } = useLocalSearchParams<{ tracker?: string }>();
  const catalog = useCatalog();
  const [only, another] = catalog.trackers.filter(isLoggable);
  return <RuleEditor targetTrackerId={openTrackerOf(catalog, tracker)?.id ?? (another ? undefined : only?.id)} />;
}

export function EditAutomation(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const rule = useCatalog().records.automation.get(id);
  return rule ? <RuleEditor key={id} saved={rule} /> : <NotFound />;
}
