import { useState, type ReactNode } from 'react';

import { useWebTree } from '@/components/sources/use-web-tree';
import { Button, Column } from '@/components/ui';
import { TextField } from '@/components/ui/text-field';
import { useServices } from '@/context/app';
import { notifyFailure } from '@/context/notices';
import { setPreference, usePreference, WEATHER_CONFIG } from '@/context/preferences';
import { useT } from '@/hooks';
import { addressAt, asksForPlace } from '@/lib/auto-capture/weather';

import { AnswerFields } from './answer-fields';

/** Trying an address shouldn't need the location permission. */
const GREENWICH = { lat: 51.48, lon: 0 };

/** Takes an address, reads it once, and has the user point at the temperature in its answer. */
export function AddressForm({ onSaved }: { onSaved(): void }): ReactNode {
  const t = useT();
  const { location } = useServices();
  const saved = usePreference(WEATHER_CONFIG);
  const [typed, setTyped] = useState(saved?.address ?? '');
  const [step, setStep] = useState<'typing' | 'locating' | 'here' | 'elsewhere'>('typing');
  const { tree, loading, failure, load, clear } = useWebTree();
  const address = typed.trim();

  const read = async (): Promise<void> => {
    setStep('locating');
    const mayLocate = asksForPlace(address) && (await location.permission.status()) === 'granted';
    const here = mayLocate ? await location.current() : null;
    const { lat, lon } = here ?? GREENWICH;
    setStep(asksForPlace(address) && !here ? 'elsewhere' : 'here');
    load(addressAt(address, lat, lon));
  };
  const tryAddress = (): void => void read().catch(notifyFailure);

  return (
    <Column gap="lg">
      <TextField
        label={t('autoCapture.source.address')}
        placeholder="https://example.com/now?lat={lat}&lon={lon}"
        hint={t('autoCapture.source.addressHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        readOnly={step === 'locating'}
        value={typed}
        error={failure}
        onChangeText={(changed) => {
          setTyped(changed);
          clear();
        }}
        onSubmitEditing={tryAddress}
      />
      {tree === undefined ? (
        <Button
          kind="main"
          icon="cloud-download-outline"
          label={t('autoCapture.source.read')}
          busy={loading || step === 'locating'}
          onPress={tryAddress}
        />
      ) : (
        <AnswerFields
          answer={tree}
          saved={saved}
          note={t(step === 'elsewhere' ? 'autoCapture.source.readElsewhere' : 'autoCapture.source.readNow')}
          onSave={(fields) => {
            setPreference(WEATHER_CONFIG, { ...fields, address });
            onSaved();
          }}
        />
      )}
    </Column>
  );
}
