import { NAMED_COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import type { Language } from '@/lib/text/locale';
import { passesFilter } from '@/lib/text/search';

import type { Template, Words } from './define';
import { FITNESS } from './templates/fitness';
import { HEALTH } from './templates/health';
import { HOME } from './templates/home';
import { LEARNING } from './templates/learning';
import { MIND } from './templates/mind';
import { MONEY } from './templates/money';

export interface Category {
  name: Words;
  icon: IconName;
  color: string;
  templates: Template[];
}

export const CATEGORIES: Category[] = [
  { name: ['Health', 'Salud'], icon: 'heart', color: NAMED_COLORS.red, templates: HEALTH },
  { name: ['Mind and habits', 'Mente y hábitos'], icon: 'happy', color: NAMED_COLORS.violet, templates: MIND },
  { name: ['Fitness and food', 'Ejercicio y comida'], icon: 'barbell', color: NAMED_COLORS.orange, templates: FITNESS },
  { name: ['Money and car', 'Dinero y vehículo'], icon: 'wallet', color: NAMED_COLORS.green, templates: MONEY },
  { name: ['Home and family', 'Hogar y familia'], icon: 'home', color: NAMED_COLORS.teal, templates: HOME },
  { name: ['Work and learning', 'Trabajo y estudio'], icon: 'school', color: NAMED_COLORS.blue, templates: LEARNING },
];

export const TEMPLATES = CATEGORIES.flatMap(({ templates }) => templates);

export const inLanguage = ([english, spanish]: Words, language: Language): string =>
  language === 'es' ? spanish : english;

/** The categories with the templates that hold every word in their name, description, keywords, category or trackers. */
export function searchLibrary(categories: readonly Category[], query: string, language: Language): Category[] {
  return categories.flatMap((category) => {
    const templates = category.templates.filter(({ name, about, keywords, trackers }) => {
      const said = [category.name, name, about, keywords, ...Object.values(trackers).map((tracker) => tracker.name)];
      return passesFilter(said.map((words) => inLanguage(words, language)).join(' '), query);
    });
    return templates.length > 0 ? { ...category, templates } : [];
  });
}
