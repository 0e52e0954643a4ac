import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Icon, Touchable } from '@/components/ui';
import { SegmentedField } from '@/components/ui/segmented-field';
import { Sheet } from '@/components/ui/sheet';
import { RADIUS } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { notifyFailure } from '@/context/notices';
import { setPreference, usePreference } from '@/context/preferences';
import { themedStyles } from '@/hooks';

import { SWITCHES, type BehaviourSwitch } from './behaviours';
import { loadSampleData } from './sample';
import { addSampleSets } from './sample/sets';
import { PlaceControls } from './stand-ins/place-controls';
import { SurfaceControls } from './stand-ins/surface-controls';

function BehaviourField({ label, behaviours, preference }: BehaviourSwitch): ReactNode {
  const chosen = usePreference(preference);
  const choices = behaviours.map((value) => ({ value, label: value }));
  return (
    <SegmentedField
      label={label}
      choices={choices}
      value={chosen}
      onChange={(value) => setPreference(preference, value)}
    />
  );
}

export function DevPanel(): ReactNode {
  const app = useApp();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const [loading, setLoading] = useState(false);

  const load = async (adding: Promise<unknown>): Promise<void> => {
    setLoading(true);
    await adding.catch(notifyFailure);
    setLoading(false);
    setOpen(false);
  };

  return (
    <View role="complementary" aria-label="Development" style={styles.place}>
      <Touchable label="Dev tools" onPress={() => setOpen(true)} hitSlop={12} style={styles.tab}>
        <Icon name="construct" size={10} />
      </Touchable>
      {open && (
        <Sheet title="Dev tools" onClose={() => setOpen(false)}>
          <Button
            kind="main"
            icon="flask"
            label="Load sample data"
            busy={loading}
            onPress={() => load(loadSampleData(app))}
          />
          <Button
            icon="heart"
            label="Add a blood pressure and spending"
            busy={loading}
            onPress={() => load(app.store.write(addSampleSets, { beyondLimit: true }))}
          />
          {SWITCHES.map((behaviourSwitch) => (
            <BehaviourField key={behaviourSwitch.label} {...behaviourSwitch} />
          ))}
          <PlaceControls />
          <SurfaceControls />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  place: { position: 'absolute', right: 0, top: '45%' },
  tab: {
    width: 14,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.xs,
    borderBottomLeftRadius: RADIUS.xs,
    backgroundColor: theme.strongLine,
  },
}));
