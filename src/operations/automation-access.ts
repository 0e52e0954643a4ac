import type { App } from '@/context/app';
import { NEEDS, useAccess, type Need } from '@/context/automations';
import { translate } from '@/context/language';
import { notifyFailure } from '@/context/notices';
import type { RuleFields } from '@/lib/automations/rules';

import { obtainPermission } from './permissions';

export const hasNeed = (rule: RuleFields, need: Need): boolean =>
  need === 'reminders' ? rule.action === 'remind' : rule.place !== null;

export async function checkAccess({ services }: App): Promise<void> {
  for (const need of NEEDS) useAccess.setState({ [need]: await services[need]?.permission.status() });
}

export async function obtainAccess(app: App, need: Need): Promise<void> {
  const words = {
    title: translate(`automations.access.${need}.title`),
    reason: translate(`automations.access.${need}.reason`),
  };
  await obtainPermission(app.services[need]!.permission, words).catch(notifyFailure);
  await checkAccess(app);
}

/** Requests the permissions that a rule needs. Blocked ones are skipped, since the list shows a banner for them. */
export async function obtainAccessFor(app: App, rule: RuleFields): Promise<void> {
  await checkAccess(app);
  for (const need of NEEDS) {
    if (hasNeed(rule, need) && useAccess.getState()[need] === 'askable') await obtainAccess(app, need);
  }
}
