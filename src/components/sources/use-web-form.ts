import { dequal } from 'dequal';
import { useState } from 'react';

import { ask } from '@/context/questions';
import { useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import type { Interval, WebConfig } from '@/lib/records/sources';
import { hostOf } from '@/lib/sources/address';
import { nameOfField } from '@/lib/sources/draft';
import { numberIn, valueAt, type FieldPath } from '@/lib/sources/fields';
import { followNames, namesAlong, type ItemNames } from '@/lib/sources/item-names';
import { SOURCE_MEASURES } from '@/lib/sources/measures';
import type { FormatContext } from '@/lib/text/format-context';
import { freeNameAmong } from '@/lib/text/names';
import type { FieldMessages, Message } from '@/lib/text/problem';
import type { UnitChange } from '@/lib/units/change';
import type { UnitChoice } from '@/lib/units/custom';
import { describeUnit } from '@/lib/units/describe';

import { useSourceSave } from './use-source-save';
import { useWebTree } from './use-web-tree';

interface WebValues {
  address: string;
  path: FieldPath | null;
  names: ItemNames | undefined;
  name: string;
  unit: UnitChoice;
  shownUnitId: string | null;
  every: Interval;
  aggregation: 'sum' | 'avg';
}

export interface WebFormState {
  values: WebValues;
  tree: unknown;
  loading: boolean;
  /** The address is new and must be fetched before saving. Other settings can be saved while the server is down. */
  isUntried: boolean;
  errors: FieldMessages;
  failure: Message | undefined;
  set(change: Partial<WebValues>): void;
  pick(path: FieldPath): void;
  read(): void;
  submit(): void;
}

function askAboutEarlierReadings(format: FormatContext, ...units: UnitChoice[]): Promise<UnitChange | null> {
  const { t } = format;
  const [from, to] = units.map((unit) => describeUnit(format, unit)?.name ?? '');
  return ask({
    title: t('sources.unitChange.title'),
    message: t('sources.unitChange.message', { to }),
    answers: [
      { value: 'keep', label: t('sources.unitChange.keep'), hint: t('sources.unitChange.keepHint', { to }) },
      { value: 'convert', label: t('sources.unitChange.convert'), hint: t('sources.unitChange.convertHint', { from }) },
    ],
  });
}

export function useWebForm(config: WebConfig, saved: Tracker | undefined): WebFormState {
  const format = useFormatContext();
  const answer = useWebTree();
  const [untouched] = useState<WebValues>({
    address: config.address,
    path: saved ? config.path : null,
    names: config.names,
    name: saved?.name ?? '',
    unit: { unitId: config.unitId },
    shownUnitId: saved?.unitId ?? null,
    every: config.every,
    aggregation: (saved ?? SOURCE_MEASURES.web).aggregation,
  });
  const [values, setValues] = useState(untouched);
  const [unpicked, setUnpicked] = useState<Message>();
  const saving = useSourceSave(saved, !dequal(values, untouched));
  const { address, names, name, unit, shownUnitId, every, aggregation } = values;
  const { tree, loading = false } = answer;
  const path = values.path && tree !== undefined ? followNames(tree, values.path, names) : values.path;

  const set: WebFormState['set'] = (change) => {
    if (change.address !== undefined) answer.clear();
    saving.clear();
    setUnpicked(undefined);
    setValues({ ...values, ...change });
  };
  const read = (): void => answer.load(address);
  const nameFor = (field: FieldPath): string =>
    freeNameAmong(nameOfField(field) || hostOf(address), format.catalog.trackers);

  const isUntried = tree === undefined && (!saved || address !== config.address);

  const submit = (): void => {
    if (isUntried) return read();
    if (!path || (tree !== undefined && numberIn(valueAt(tree, path)) === null)) {
      return setUnpicked({ key: 'sources.problem.pickNumber' });
    }
    const draft = {
      name,
      aggregation,
      unitId: shownUnitId,
      newUnit: unit.newUnit,
      config: { ...config, address, path, names, every, unitId: unit.unitId },
    };
    const couldConvert = unit.unitId !== config.unitId && format.catalog.units.conversion(config.unitId, unit.unitId);
    if (!couldConvert) return saving.save(draft);
    void askAboutEarlierReadings(format, untouched.unit, unit).then((change) => change && saving.save(draft, change));
  };

  return {
    values: { ...values, path },
    tree,
    loading,
    isUntried,
    set,
    read,
    submit,
    errors: { ...saving.errors, address: answer.failure, path: unpicked },
    failure: saving.failure,
    pick(field) {
      const isOwnName = name !== '' && (!path || name !== nameFor(path));
      set({ path: field, names: namesAlong(tree, field), name: isOwnName ? name : nameFor(field) });
    },
  };
}
