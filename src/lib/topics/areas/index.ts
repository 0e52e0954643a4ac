import type { Topic } from '../types';
import { BODY } from './body';
import { FAMILY } from './family';
import { FITNESS } from './fitness';
import { FOOD } from './food';
import { HABITS } from './habits';
import { HOBBIES } from './hobbies';
import { HOME } from './home';
import { MEDICATION } from './medication';
import { MIND } from './mind';
import { MONEY } from './money';
import { OUTDOORS } from './outdoors';
import { QUALITIES } from './qualities';
import { QUANTITIES } from './quantities';
import { SYMPTOMS } from './symptoms';
import { TRAVEL } from './travel';
import { WORK } from './work';

export const TOPICS: readonly Topic[] = [
  ...BODY,
  ...FAMILY,
  ...FITNESS,
  ...FOOD,
  ...HABITS,
  ...HOBBIES,
  ...HOME,
  ...MEDICATION,
  ...MIND,
  ...MONEY,
  ...OUTDOORS,
  ...QUALITIES,
  ...QUANTITIES,
  ...SYMPTOMS,
  ...TRAVEL,
  ...WORK,
];
