import { range } from 'd3-array';

import { createCheckin } from '@/actions/checkins';
import { logEntry } from '@/actions/entries';
import { recordOwnership } from '@/actions/purchases';
import { createTracker } from '@/actions/trackers';
import { cellTarget, pasteText } from '@/components/week/cell-actions';
import { SheetControl } from '@/components/week/sheet-control';
import { answerDraftKey, answerSheetKey } from '@/components/week/sheet-keys';
import { useHistory } from '@/context/history';
import { loadLaterStrings, setLanguage } from '@/context/language';
import { notify } from '@/context/notices';
import { loadWeek } from '@/db/repos/week';
import { localeFor } from '@/lib/text/locale';
import { dayFromDate, noonOf } from '@/lib/time/days';
import { describeCell } from '@/lib/week/cells';
import { weekFigure } from '@/lib/week/figures';

import { act, appWith, openStore } from './store';

/** A Wednesday. */
export const TODAY = dayFromDate(2026, 10, 28);
export const [SUN, MON, TUE, WED, THU] = range(5);

export const plain = (text) => text.replace(/[\u2066-\u2069]/g, '').replace(/[^\S\t\n]/g, ' ');

/** This week's sheet on a real store, driven by its keys. A draft with `items` makes a check-in. */
export async function openSheet(drafts, tag = 'en-US') {
  await setLanguage(null, localeFor(tag)).then(loadLaterStrings);
  useHistory.setState({ undo: [], redo: [] });
  notify(null);
  const store = await openStore({ locale: tag });
  const app = appWith(store);
  const clipboard = { text: '' };
  app.services.clipboard = { copyText: async (text) => (clipboard.text = text) };
  await act(store, recordOwnership, 'apple', ['pro']);
  for (const draft of drafts) await act(store, draft.items ? createCheckin : createTracker, draft);

  const control = new SheetControl(app);
  const days = range(TODAY - WED, TODAY + 4);
  const calendar = { today: TODAY, dayStart: 0, weekStart: 0 };
  const rowOf = (name) => control.sheet.rows.find((row) => row.name === name);

  async function settle() {
    for (let turn = 0; turn < 3; turn++) await new Promise((resume) => setTimeout(resume));
    control.show({ rows: await store.read((reader) => loadWeek(reader, days, calendar, false)), days, today: TODAY });
  }

  function pressOne(name) {
    const [key, ...held] = name.length === 1 ? [name] : name.split('+').reverse();
    const event = {
      key,
      shiftKey: held.includes('Shift'),
      ctrlKey: held.includes('Mod'),
      nativeEvent: {},
      getModifierState: () => false,
    };
    const { draft } = control.state.getState();
    if (!draft) answerSheetKey(control, event, false);
    else if (!answerDraftKey(control, event)) control.changeDraft({ text: draft.text + key });
  }

  await settle();
  return {
    app,
    store,
    control,
    clipboard,
    settle,
    /** Types text, in which {Tab} is a key, without waiting between the keys. */
    async type(keys) {
      for (const [character, name] of keys.matchAll(/{(.+?)}|./g)) pressOne(name ?? character);
      await settle();
    },
    select(name, column, toName = name, toColumn = column) {
      const [from, to] = [name, toName].map((one) => control.sheet.rows.indexOf(rowOf(one)));
      control.select({ cursor: { row: from, column }, corner: { row: to, column: toColumn } });
    },
    async run(command) {
      await cellTarget(control, control.state.getState()).handlers[`cell.${command}`]();
      await settle();
    },
    async paste(text) {
      await pasteText(control, text);
      return control.state.getState().preview;
    },
    async log(name, column, ...values) {
      const draft = { trackerId: rowOf(name).tracker.id, moment: noonOf(days[column], store.clock) };
      for (const value of values)
        await act(store, logEntry, { ...draft, ...(typeof value === 'object' ? value : { value }) });
      await settle();
    },
    /** What a row's cells show, as far as the last that shows anything. */
    shown(name) {
      const looks = rowOf(name).cells.map((cell) => describeCell(control.format, rowOf(name), cell, TODAY));
      return plain(looks.map(({ mark, text }) => mark ?? text ?? '').join('|')).replace(/\|+$/, '');
    },
    figure: (name) =>
      plain(
        Object.values(weekFigure(control.format, rowOf(name), TODAY))
          .filter(Boolean)
          .join(', '),
      ),
  };
}
