import { router } from 'expo-router';

import { translate } from '@/context/language';
import { readPreference, SHOW_HIDDEN } from '@/context/preferences';
import type { Patch } from '@/db/transaction';
import type { Catalog, Tracker } from '@/lib/catalog';
import { CHART_TYPES, chartTypesFor } from '@/lib/charts/types';
import { movedTo } from '@/lib/collections/ordering';
import { shownCards, VARIANT_OPTIONS, type ShownCard } from '@/lib/dashboard/cards';
import { chartCard } from '@/lib/dashboard/offers';
import { trackersOnShow } from '@/lib/trackers/groups';
import { changeCardOperation, moveCardOperation, removeCardOperation } from '@/operations/cards';
import { perform } from '@/operations/perform';

import { IMAGE_COMMANDS } from './image-commands';
import type { Command, CommandContext } from './types';

const cardsIn = ({ catalog }: CommandContext): ShownCard[] => shownCards(catalog, readPreference(SHOW_HIDDEN));

const cardIn = (context: CommandContext): ShownCard | undefined =>
  context.cardId ? cardsIn(context).find(({ id }) => id === context.cardId) : undefined;

const othersThan = (tracker: Tracker, catalog: Catalog): Tracker[] =>
  trackersOnShow(catalog, readPreference(SHOW_HIDDEN)).filter((other) => other !== tracker);

interface Alternative {
  label: string;
  checked: boolean;
  /** Without one, the choice asks for the card's dates. */
  patch?: Patch<'card'>;
}

/** A submenu of changes to the card, available only if it has any choices. */
function submenu(list: (card: ShownCard, catalog: Catalog) => Alternative[]): Pick<Command, 'when' | 'choices'> {
  const choices: Command['choices'] = (context) => {
    const card = cardIn(context);
    if (!card) return [];
    return list(card, context.catalog).map(({ patch, ...choice }) => ({
      ...choice,
      run: () =>
        patch
          ? void perform(context.app, changeCardOperation(card.id, patch))
          : router.push({ pathname: '/card-dates', params: { card: card.id } }),
    }));
  };
  return { choices, when: (context) => choices(context).length > 0 };
}

function chartTypes({ variant, chartType, trackers }: ShownCard, catalog: Catalog): Alternative[] {
  if (variant !== 'chart') return [];
  const [tracker, versus = othersThan(tracker, catalog).at(0)] = trackers;
  return CHART_TYPES.filter((type) => chartTypesFor(tracker).includes(type)).flatMap((type) => {
    const patch = type === 'comparison' ? versus && chartCard(type, tracker, versus) : chartCard(type, tracker);
    return patch ? { label: translate(`charts.types.${type}`), checked: type === chartType, patch } : [];
  });
}

function comparisons({ chartType, trackers: [tracker, versus] }: ShownCard, catalog: Catalog): Alternative[] {
  if (chartType !== 'comparison') return [];
  return othersThan(tracker, catalog).map((other) => ({
    label: other.name,
    checked: other === versus,
    patch: chartCard(chartType, tracker, other),
  }));
}

function periods(card: ShownCard): Alternative[] {
  const own = VARIANT_OPTIONS[card.variant].periods;
  if (own.length === 0) return [];
  const named = [null, ...own].map((period) => ({
    label: translate(`dashboard.periods.${period ?? 'page'}`),
    checked: period === card.period,
    patch: { period },
  }));
  return [...named, { label: translate('dashboard.periods.dates'), checked: !named.some(({ checked }) => checked) }];
}

const sizes = (card: ShownCard): Alternative[] =>
  VARIANT_OPTIONS[card.variant].sizes.map((size) => ({
    label: translate(`dashboard.sizes.${size}`),
    checked: size === card.size,
    patch: { size },
  }));

function move(step: 1 | -1): Pick<Command, 'when' | 'run'> {
  const orderAfter = (context: CommandContext): string[] | null => {
    const ids = cardsIn(context).map(({ id }) => id);
    const place = ids.findIndex((id) => id === context.cardId);
    return place >= 0 && ids[place + step] ? movedTo(ids, ids[place], place + step) : null;
  };
  return {
    when: (context) => orderAfter(context) !== null,
    run: (context) => perform(context.app, moveCardOperation(orderAfter(context)!, context.cardId!)),
  };
}

export const CARD_COMMANDS: Command[] = [
  {
    id: 'card.add',
    title: 'dashboard.commands.add',
    icon: 'duplicate-outline',
    keys: ['Shift+N'],
    opensDialog: true,
    menus: { file: 150 },
    when: ({ catalog }) => catalog.trackers.length > 0,
    run: () => router.push('/add-card'),
  },
  {
    id: 'card.chartType',
    title: 'dashboard.commands.chartType',
    icon: 'stats-chart-outline',
    menus: { onCard: 200, view: 300 },
    ...submenu(chartTypes),
  },
  {
    id: 'card.versus',
    title: 'dashboard.commands.versus',
    icon: 'git-compare-outline',
    menus: { onCard: 210, view: 310 },
    ...submenu(comparisons),
  },
  {
    id: 'card.period',
    title: 'dashboard.commands.period',
    icon: 'calendar-outline',
    menus: { onCard: 220, view: 320 },
    ...submenu(periods),
  },
  {
    id: 'card.size',
    title: 'dashboard.commands.size',
    icon: 'resize-outline',
    menus: { onCard: 230, view: 330 },
    ...submenu(sizes),
  },
  {
    id: 'card.earlier',
    title: 'dashboard.commands.earlier',
    icon: 'arrow-up-outline',
    keys: ['Alt+ArrowUp'],
    menus: { onCard: 300, view: 400 },
    ...move(-1),
  },
  {
    id: 'card.later',
    title: 'dashboard.commands.later',
    icon: 'arrow-down-outline',
    keys: ['Alt+ArrowDown'],
    menus: { onCard: 310, view: 410 },
    ...move(1),
  },
  {
    id: 'card.remove',
    title: 'dashboard.commands.remove',
    icon: 'remove-circle-outline',
    keys: ['Delete'],
    menus: { onCard: 400, view: 420 },
    destructive: true,
    when: (context) => cardIn(context) !== undefined,
    run: ({ app, cardId }) => perform(app, removeCardOperation(cardId!)),
  },
  ...IMAGE_COMMANDS,
];
