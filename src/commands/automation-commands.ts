import { translate } from '@/context/language';
import type { Tracker } from '@/lib/catalog';
import { pairIn } from '@/lib/checkins/pairs';
import { isLoggable } from '@/lib/kinds';
import { deleteRuleOperation, openNewRule, openRule, switchRuleOperation } from '@/operations/automations';
import { perform } from '@/operations/perform';

import type { Command, CommandContext } from './types';

const hasRule = ({ automationId }: CommandContext): boolean => automationId !== undefined;

const isOn = ({ catalog, automationId = '' }: CommandContext): boolean =>
  catalog.records.automation.get(automationId)?.enabled ?? false;

/** The target's tracker. On a pair's page that is the first of the two. */
const toRemindOf = ({ catalog, tracker, checkinId = '' }: CommandContext): Tracker[] =>
  [tracker ?? pairIn(catalog, checkinId)?.first ?? []].flat();

export const AUTOMATION_COMMANDS: Command[] = [
  {
    id: 'automation.new',
    title: 'automations.commands.add',
    icon: 'flash-outline',
    menus: { file: 170 },
    when: ({ catalog }) => catalog.trackers.some(isLoggable),
    run: ({ catalog }) => openNewRule(catalog),
  },
  {
    id: 'automation.remind',
    title: 'automations.commands.remind',
    icon: 'notifications-outline',
    menus: { tracker: 140, onTracker: 140, onCheckin: 130 },
    when: (context) => toRemindOf(context).some(isLoggable),
    run: (context) => openNewRule(context.catalog, toRemindOf(context)[0].id),
  },
  {
    id: 'automation.edit',
    title: 'automations.commands.edit',
    icon: 'create-outline',
    menus: { onAutomation: 100 },
    when: hasRule,
    run: ({ automationId }) => openRule(automationId!),
  },
  {
    id: 'automation.switch',
    title: 'automations.commands.turnOn',
    titleFor: (context) => translate(isOn(context) ? 'automations.commands.turnOff' : 'automations.commands.turnOn'),
    icon: 'power-outline',
    menus: { onAutomation: 110 },
    when: hasRule,
    run: (context) => perform(context.app, switchRuleOperation(context.automationId!, !isOn(context))),
  },
  {
    id: 'automation.delete',
    title: 'automations.commands.delete',
    icon: 'trash-outline',
    keys: ['Delete'],
    menus: { onAutomation: 900 },
    destructive: true,
    when: hasRule,
    run: ({ app, automationId }) => perform(app, deleteRuleOperation(automationId!)),
  },
];
