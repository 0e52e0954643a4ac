import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CircleMap } from '@/components/map/circle-map';
import { useAtlas } from '@/components/map/use-atlas';
import { Button, Column, Row } from '@/components/ui';
import { FieldError } from '@/components/ui/field';
import { Picker } from '@/components/ui/picker';
import { SegmentedField } from '@/components/ui/segmented-field';
import { TextField } from '@/components/ui/text-field';
import { useServices } from '@/context/app';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useFormatContext, useLiveQuery } from '@/hooks';
import { pastPlaces } from '@/lib/automations/past-places';
import { coordinatesText, RADII, readCoordinates, toNearestMeter } from '@/lib/automations/places';
import type { Coordinates } from '@/lib/map/camera';
import { nameOfPlace } from '@/lib/map/words';
import { ALL_DAYS } from '@/lib/time/days';
import { trackersOnShow } from '@/lib/trackers/groups';
import { formatAmount } from '@/lib/units/format';
import { obtainPermission } from '@/operations/permissions';
import { spotsQuery } from '@/queries/spots';

import type { FormPartProps } from './types';

export function PlaceFields({ form, errors, set }: FormPartProps): ReactNode {
  const format = useFormatContext();
  const { t, locale, catalog } = format;
  const { location } = useServices();
  const [locating, setLocating] = useState<'underWay' | 'failed'>();
  const [isPicking, setIsPicking] = useState(false);
  const trackers = trackersOnShow(catalog, usePreference(SHOW_HIDDEN));
  const spots = useLiveQuery(spotsQuery(trackers, ALL_DAYS)).last?.data ?? [];
  const atlas = useAtlas(true).data;
  const past = atlas ? pastPlaces(format, atlas.cities, atlas.index(spots)) : [];
  const point = readCoordinates(form.coordinates);

  const pick = (picked: Coordinates): void => {
    setLocating(undefined);
    set({ coordinates: coordinatesText(toNearestMeter(picked), locale) });
  };

  const locate = async (): Promise<void> => {
    const words = { title: t('automations.place.here'), reason: t('automations.place.hereReason') };
    if (!(await obtainPermission(location.permission, words))) return;
    setLocating('underWay');
    const here = await location.current().catch(() => null);
    if (here) pick(here);
    else setLocating('failed');
  };

  return (
    <>
      <Column gap="sm">
        <Row gap="sm" wrap>
          <Button
            size="small"
            icon="navigate-outline"
            label={t('automations.place.here')}
            busy={locating === 'underWay'}
            onPress={locate}
            style={styles.way}
          />
          {past.length > 0 && (
            <Button
              size="small"
              icon="location-outline"
              label={t('automations.place.past')}
              aria-haspopup="dialog"
              onPress={() => setIsPicking(true)}
              style={styles.way}
            />
          )}
        </Row>
        {locating === 'failed' && <FieldError error={{ key: 'automations.place.notFound' }} />}
        <CircleMap centre={point} radiusM={form.radiusM} spots={spots} onPick={pick} />
      </Column>
      <TextField
        label={t('automations.place.name')}
        placeholder={t('automations.place.nameExample')}
        value={form.placeName}
        error={errors.placeName}
        onChangeText={(placeName) => set({ placeName })}
      />
      <TextField
        label={t('automations.place.coordinates')}
        placeholder={t('automations.place.coordinatesExample')}
        hint={point && atlas ? t('map.near', { place: nameOfPlace(format, atlas.cities, point) }) : undefined}
        autoCorrect={false}
        value={form.coordinates}
        error={errors.place}
        onChangeText={(coordinates) => set({ coordinates })}
      />
      <SegmentedField
        label={t('automations.place.radius')}
        error={errors.radius}
        choices={RADII.map((value) => ({
          value,
          label:
            value < 1000
              ? formatAmount(value, catalog.units.get('m'), locale)
              : formatAmount(value / 1000, catalog.units.get('km'), locale),
        }))}
        value={form.radiusM}
        onChange={(radiusM) => set({ radiusM })}
      />
      {isPicking && (
        <Picker
          title={t('automations.place.past')}
          choices={past}
          onClose={() => setIsPicking(false)}
          onPick={({ name, radiusM, ...picked }) => {
            pick(picked);
            set({ placeName: name ?? form.placeName, radiusM: radiusM ?? form.radiusM });
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ way: { flexGrow: 1 } });
