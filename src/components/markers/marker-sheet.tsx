import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, Card, FailureBanner, ListCard } from '@/components/ui';
import { DayField } from '@/components/ui/day-field';
import { FieldPair } from '@/components/ui/field-pair';
import { ListRow } from '@/components/ui/list-row';
import { choiceOf } from '@/components/ui/picker';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useCalendar, useFormatContext } from '@/hooks';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave } from '@/hooks/use-save';
import { hasOwnRow, listedName } from '@/lib/checkins/pairs';
import { looksLikeMedicine } from '@/lib/goals/doses';
import { markersOf } from '@/lib/markers';
import { formatDayNear } from '@/lib/time/format';
import { trackersOnShow } from '@/lib/trackers/groups';
import { confirmDiscard } from '@/operations/confirm-discard';
import { removeMarkerOperation, saveMarkerOperation } from '@/operations/markers';
import { goBack } from '@/operations/navigation';
import type { Operation } from '@/operations/perform';

import { BeforeAndAfter } from './before-and-after';

type Params = { marker?: string; tracker?: string };

const close = (): void => goBack('/charts');

function MarkerForm(params: Params): ReactNode {
  const { t, catalog, locale } = useFormatContext();
  const { today } = useCalendar();
  const showHidden = usePreference(SHOW_HIDDEN);
  const { save, errors, failure, clear } = useSave();
  const offered = trackersOnShow(catalog, showHidden);
  const origin = offered.find(({ memberIds }) => memberIds.includes(params.tracker ?? ''));
  const markers = markersOf(catalog, origin ? [origin] : offered);
  const [marker] = useState(markers.find(({ id }) => id === params.marker));
  const initial = {
    label: marker?.label ?? '',
    day: marker?.day ?? today,
    // What a new dose does shows in the other trackers.
    trackerId: marker ? marker.trackerId : origin && !looksLikeMedicine(origin) ? origin.id : null,
  };
  const [draft, setDraft] = useState(initial);
  const isEdited = draft.label !== initial.label;
  const markSaved = useLeaveGuard(isEdited);

  const chosen = catalog.trackerById.get(draft.trackerId ?? '');
  const shown = chosen ?? origin;
  const others = markers.filter(({ id }) => id !== marker?.id).reverse();
  const nameOf = (id: string | null): string =>
    id ? listedName(catalog, catalog.trackerById.get(id)!) : t('charts.allTrackers');
  const finish = (operation: Operation<unknown>): void =>
    save(operation, () => {
      markSaved();
      close();
    });
  const submit = (): void => finish(saveMarkerOperation(draft, marker?.id));

  return (
    <Sheet
      isRoute
      title={t(marker ? 'markers.edit' : 'markers.add')}
      subtitle={t('markers.text')}
      pinned={<FailureBanner failure={failure} />}
      onClose={close}
      onSubmit={submit}
      footer={
        <>
          {marker && (
            <Button
              kind="warn"
              icon="trash-outline"
              label={t('markers.delete')}
              onPress={() => finish(removeMarkerOperation(marker))}
            />
          )}
          <Button kind="main" icon="checkmark" label={t('common.save')} onPress={submit} />
        </>
      }
    >
      <TextField
        label={t('markers.label')}
        placeholder={t('markers.example')}
        autoFocus={!marker}
        enterKeyHint="done"
        value={draft.label}
        error={errors.label}
        onChangeText={(label) => {
          clear();
          setDraft({ ...draft, label });
        }}
        onSubmitEditing={submit}
      />
      <FieldPair>
        <DayField fill label={t('markers.day')} value={draft.day} onChange={(day) => setDraft({ ...draft, day })} />
        <SelectField
          fill
          label={t('markers.tracker')}
          choices={[
            { value: '', label: nameOf(null), icon: 'apps' },
            ...offered
              .filter((one) => one === chosen || hasOwnRow(catalog, one))
              .map((one) => ({ ...choiceOf(one), label: nameOf(one.id) })),
          ]}
          value={chosen?.id ?? ''}
          onChange={(id) => setDraft({ ...draft, trackerId: id || null })}
        />
      </FieldPair>
      {shown && (
        <Card>
          <BeforeAndAfter tracker={shown} marker={{ day: draft.day, id: marker?.id }} />
        </Card>
      )}
      {others.length > 0 && (
        <Section title={t('markers.others')}>
          <ListCard>
            {others.map(({ id, label, day, trackerId }) => (
              <ListRow
                key={id}
                title={label}
                detail={`${formatDayNear(day, today, 'short', locale)} · ${nameOf(trackerId)}`}
                onPress={async () => (!isEdited || (await confirmDiscard())) && router.setParams({ marker: id })}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Sheet>
  );
}

export function MarkerSheet(): ReactNode {
  const { marker, tracker } = useLocalSearchParams<Params>();
  return <MarkerForm key={marker} marker={marker} tracker={tracker} />;
}
