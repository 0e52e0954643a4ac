import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenOnly } from '@/components/share/screen-only';
import { Icon, IconTile, Text, Touchable } from '@/components/ui';
import { choiceOf, Picker, type PickerChoice } from '@/components/ui/picker';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { ALL_TRACKERS } from '@/lib/charts/types';

interface TrackerSelectProps {
  label: string;
  trackers: readonly Tracker[];
  offersAll?: boolean;
  /** Undefined for all trackers. */
  value: Tracker | undefined;
  onChange(id: string): void;
}

/** A chart's title, which opens the list of trackers. */
export function TrackerSelect({ label, trackers, offersAll, value, onChange }: TrackerSelectProps): ReactNode {
  const t = useT();
  const { narrow } = useLayout();
  const [open, setOpen] = useState(false);
  const all: PickerChoice<string> = { value: ALL_TRACKERS, label: t('charts.allTrackers'), icon: 'apps' };
  const each = trackers.map(choiceOf);
  const chosen = each.find((choice) => choice.value === value?.id) ?? all;
  return (
    <>
      <Touchable
        label={`${label}: ${chosen.label}`}
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        {!narrow && <IconTile icon={chosen.icon!} color={chosen.color} size={34} />}
        <Text variant="subheading" numberOfLines={2} style={styles.name}>
          {chosen.label}
        </Text>
        <ScreenOnly>
          <Icon name="chevron-down" size={16} />
        </ScreenOnly>
      </Touchable>
      {open && (
        <Picker
          title={label}
          choices={offersAll ? [all, ...each] : each}
          value={chosen.value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  name: { flexShrink: 1 },
});
