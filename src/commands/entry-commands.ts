import { repairEntry } from '@/actions/move-entries';
import { formatContextOf, translate } from '@/context/language';
import { notify } from '@/context/notices';
import { readRecords } from '@/db/repos/versions';
import { inBatches } from '@/lib/collections';
import { entryCells, entryHeadings } from '@/lib/entries/cells';
import { moveTargets } from '@/lib/entries/facts';
import { isLoggable } from '@/lib/kinds';
import { entryTypeOf } from '@/lib/sources/connected';
import type { MessageKey } from '@/lib/text/problem';
import { escapeSpreadsheetText, tabSeparated } from '@/lib/text/spreadsheet';
import { deleteEntriesOperation } from '@/operations/logging';
import { moveEntriesTo } from '@/operations/move-entries';
import { openEntry } from '@/operations/open-log';
import { perform } from '@/operations/perform';

import type { Command, CommandContext } from './types';
import { viewCommand } from './view-command';

const ENTRIES_A_READ = 2000;

const countOf = ({ entryIds, tracker }: CommandContext): number => (tracker && entryIds?.length) ?? 0;
const canChange = (context: CommandContext): boolean => countOf(context) > 0 && isLoggable(context.tracker!);

const counted =
  (key: MessageKey) =>
  (context: CommandContext): string =>
    translate(key, { count: countOf(context) });

async function copyEntries({ app, catalog, tracker, entryIds = [] }: CommandContext): Promise<void> {
  if (!tracker) return;
  const format = formatContextOf(catalog);

  const blocks = [tabSeparated([entryHeadings(format.t)])];
  for (const ids of inBatches(entryIds, ENTRIES_A_READ)) {
    const entries = await app.store.read(({ sql }) => readRecords(sql, entryTypeOf(tracker), ids));
    const cellsById = new Map(
      entries.map((entry) => [entry.id, [...entryCells(format, tracker, entry), escapeSpreadsheetText(tracker.name)]]),
    );
    blocks.push(tabSeparated(ids.map((id) => cellsById.get(id)).filter((cells) => cells !== undefined)));
  }
  await app.services.clipboard.copyText(blocks.join('\n'));
  notify({ text: translate('table.copied', { count: entryIds.length }) });
}

export const ENTRY_COMMANDS: Command[] = [
  {
    id: 'entry.open',
    title: 'table.commands.open',
    icon: 'open-outline',
    keys: ['Enter'],
    opensDialog: true,
    menus: { edit: 300, onEntry: 100 },
    when: (context) => canChange(context) && countOf(context) === 1,
    run: ({ entryIds = [] }) => openEntry(entryIds[0]),
  },
  viewCommand({
    id: 'entry.edit',
    title: 'table.commands.edit',
    icon: 'create-outline',
    keys: ['e', 'F2'],
    menus: { edit: 310, onEntry: 110 },
    when: canChange,
  }),
  {
    id: 'entry.copy',
    title: 'table.commands.copy',
    titleFor: counted('table.commands.copyCount'),
    icon: 'copy-outline',
    keys: ['$mod+c'],
    menus: { edit: 200, onEntry: 200 },
    when: (context) => countOf(context) > 0,
    run: copyEntries,
  },
  viewCommand({
    id: 'entry.selectAll',
    title: 'table.commands.selectAll',
    icon: 'checkmark-done-outline',
    keys: ['$mod+a'],
    menus: { edit: 210, onEntry: 220 },
  }),
  viewCommand({
    id: 'entry.selectNext',
    title: 'table.commands.selectNext',
    icon: 'arrow-down',
    keys: ['Shift+j'],
    repeats: true,
    inPalette: false,
  }),
  viewCommand({
    id: 'entry.selectPrevious',
    title: 'table.commands.selectPrevious',
    icon: 'arrow-up',
    keys: ['Shift+k'],
    repeats: true,
    inPalette: false,
  }),
  {
    id: 'entry.move',
    title: 'table.commands.move',
    icon: 'arrow-redo-outline',
    menus: { edit: 320, onEntry: 210 },
    when: canChange,
    choices: ({ app, catalog, tracker, entryIds = [] }) =>
      moveTargets(catalog, tracker!).map((target) => ({
        label: target.name,
        run: () => void moveEntriesTo(app, entryIds, target),
      })),
  },
  {
    // Offered on the rows that need it, and in no menu.
    id: 'entry.repair',
    title: 'table.repair.title',
    icon: 'construct-outline',
    inPalette: false,
    when: canChange,
    run: ({ app, entryIds = [] }) =>
      perform(app, {
        name: { key: 'table.repair.operation' },
        write: (tx) => repairEntry(tx, entryIds[0]),
        notice: () => translate('table.repair.done'),
      }),
  },
  {
    id: 'entry.delete',
    title: 'table.commands.delete',
    titleFor: counted('table.commands.deleteCount'),
    icon: 'trash-outline',
    keys: ['Delete'],
    menus: { edit: 400, onEntry: 900 },
    destructive: true,
    when: canChange,
    run: ({ app, entryIds = [] }) => perform(app, deleteEntriesOperation(entryIds)),
  },
];
