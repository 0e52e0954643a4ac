import type { Transaction } from '@/db/transaction';
import { movedTo } from '@/lib/collections/ordering';
import { CAR_BUTTONS, carProblem, chosenForCar, MAX_CAR_BUTTONS } from '@/lib/surfaces/car';
import { Problem, refuse } from '@/lib/text/problem';

import { livingTracker } from './entries';
import { changeSetting } from './settings';

const idsBeside = (tx: Transaction, trackerId: string): string[] =>
  chosenForCar(tx.catalog).flatMap(({ id }) => (id === trackerId ? [] : id));

export async function addCarButton(tx: Transaction, trackerId: string): Promise<void> {
  refuse(carProblem(livingTracker(tx, trackerId)));
  const others = idsBeside(tx, trackerId);
  if (others.length >= MAX_CAR_BUTTONS) throw new Problem('incoming.car.full', { max: MAX_CAR_BUTTONS });
  await changeSetting(tx, CAR_BUTTONS, [...others, trackerId]);
}

export const removeCarButton = (tx: Transaction, trackerId: string): Promise<void> =>
  changeSetting(tx, CAR_BUTTONS, idsBeside(tx, trackerId));

export const moveCarButton = (tx: Transaction, trackerId: string, slot: number): Promise<void> =>
  changeSetting(tx, CAR_BUTTONS, movedTo(idsBeside(tx, trackerId), trackerId, slot));
