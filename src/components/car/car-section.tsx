import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';

import { addCarButton, moveCarButton, removeCarButton } from '@/actions/car';
import { Button, IconButton, ListCard, Row, Text } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Picker } from '@/components/ui/picker';
import { Section } from '@/components/ui/section';
import { HAS_CAR } from '@/constants/build';
import { useApp, type App } from '@/context/app';
import { useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { takesAmounts } from '@/lib/kinds';
import { carProblem, chosenForCar, MAX_CAR_BUTTONS } from '@/lib/surfaces/car';
import { shownTrackers } from '@/lib/surfaces/subjects';
import { describeOneTap } from '@/lib/trackers/overview';
import { openNewTracker, openDefaultValue } from '@/operations/navigation';
import { perform, type Operation } from '@/operations/perform';

const changeButtons = (app: App, write: Operation<void>['write']): void =>
  void perform(app, { name: { key: 'incoming.car.operation' }, write });

export function CarSection(): ReactNode {
  const app = useApp();
  const format = useFormatContext();
  const [picking, setPicking] = useState(false);
  const awaitingDefault = useRef<string>(undefined);
  // A tracker that was picked without a default becomes a button on coming back from the editor with one.
  useFocusEffect(
    useCallback(() => {
      const tracker = app.store.catalog.trackerById.get(awaitingDefault.current ?? '');
      awaitingDefault.current = undefined;
      if (tracker && !carProblem(tracker)) changeButtons(app, (tx) => addCarButton(tx, tracker.id));
    }, [app]),
  );
  if (!HAS_CAR) return null;

  const { t, catalog } = format;
  const chosen = chosenForCar(catalog);
  const offered = shownTrackers(catalog).filter((one) => takesAmounts(one) && !one.meter && !chosen.includes(one));
  const unready = offered.filter(carProblem);
  const full = chosen.length === MAX_CAR_BUTTONS;

  const add = (tracker: Tracker): void => {
    if (!carProblem(tracker)) return changeButtons(app, (tx) => addCarButton(tx, tracker.id));
    awaitingDefault.current = tracker.id;
    openDefaultValue(tracker);
  };
  const detailOf = (tracker: Tracker): string =>
    t(carProblem(tracker)?.key ?? 'incoming.car.logs', { value: describeOneTap(format, tracker) ?? '' });
  const advice = offered.length > 0 ? 'incoming.car.advice' : 'incoming.car.noneLeft';

  return (
    <Section
      title={t('incoming.car.title')}
      note={t('incoming.car.note')}
      action={<Text variant="fine">{t('incoming.car.used', { used: chosen.length, max: MAX_CAR_BUTTONS })}</Text>}
    >
      <ListCard>
        {chosen.map((tracker, slot) => (
          <ListRow
            key={tracker.id}
            icon={tracker.icon}
            color={tracker.color}
            title={tracker.name}
            detail={detailOf(tracker)}
            stacks
            trailing={
              <Row>
                {carProblem(tracker) && !tracker.hidden && (
                  <IconButton
                    icon="pencil"
                    label={t('incoming.car.edit', { name: tracker.name })}
                    onPress={() => openDefaultValue(tracker)}
                  />
                )}
                {slot > 0 && (
                  <IconButton
                    icon="arrow-up"
                    label={t('incoming.car.moveUp', { name: tracker.name })}
                    onPress={() => changeButtons(app, (tx) => moveCarButton(tx, tracker.id, slot - 1))}
                  />
                )}
                <IconButton
                  icon="close"
                  label={t('incoming.car.remove', { name: tracker.name })}
                  onPress={() => changeButtons(app, (tx) => removeCarButton(tx, tracker.id))}
                />
              </Row>
            }
          />
        ))}
        <ListRow
          key="add"
          icon="car"
          title={t('incoming.car.screens')}
          detail={t(full ? 'incoming.car.full' : advice, { max: MAX_CAR_BUTTONS })}
          stacks
          trailing={
            <Button
              size="small"
              label={t('incoming.car.add')}
              spokenLabel={t('incoming.car.addButton')}
              disabled={full}
              onPress={() => (offered.length > 0 ? setPicking(true) : openNewTracker(catalog))}
            />
          }
        />
      </ListCard>
      {picking && (
        <Picker
          title={t('incoming.car.addButton')}
          choices={[...offered.filter((tracker) => !unready.includes(tracker)), ...unready].map((tracker) => ({
            value: tracker,
            label: tracker.name,
            detail: detailOf(tracker),
            icon: tracker.icon,
            color: tracker.color,
          }))}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
