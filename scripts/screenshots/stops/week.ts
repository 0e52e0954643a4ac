import { fill, key, paste, press, type } from '../steps/input';
import { until } from '../steps/looking';
import type { Step, Stops } from '../types';

const focusSheet: Step = ({ page }) => page.getByRole('grid').focus();

const typeInCell = (text: string): Step[] => [focusSheet, key(text[0]), type(text.slice(1))];

/** A draft is saved when its screen is left, so each one is pictured and then given up. */
const lookAndEscape: Step[] = [(visit) => visit.look(), key('Escape')];

/** The week sheet, which on a phone is a grid of the last days. */
export const WEEK: Stops = {
  week: ['/week'],
  'week-earlier': ['/week', focusSheet, key('PageUp')],
  'week-long-ago': ['/week?day=2001-02-03'],
  'week-typing': ['/week', ...typeInCell('1.5 L'), ...lookAndEscape],
  'week-refused': ['/week', ...typeInCell('lots'), key('Enter'), ...lookAndEscape],
  'week-range': ['/week', focusSheet, key('Shift+ArrowLeft'), key('Shift+ArrowDown')],
  'week-menu': ['/week', focusSheet, key('Shift+F10'), until('week.commands.copy')],
  'week-entries': ['/week', focusSheet, key('Control+Enter'), until('week.entries.add')],
  'week-paste': ['/week', focusSheet, key('Home'), paste('9\tlots\t7\n70.5\t71\t70.8'), until('week.preview.refused')],
  'week-new-tracker': ['/week', fill('week.add.label', 'Tea in cups, 3 a day')],
  'week-image': ['/week', press('dashboard.image.share'), until('dashboard.image.save')],
};
