import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Banner, Button, Column } from '@/components/ui';
import { useApp } from '@/context/app';
import { useLocale } from '@/context/language';
import { LOCK, LOCK_ATTEMPTS } from '@/context/lock';
import { usePreference } from '@/context/preferences';
import { useT } from '@/hooks';
import { RESET_WAIT } from '@/lib/lock';
import { waitLeft } from '@/lib/lock/pin';
import { formatSixtieths } from '@/lib/numbers/sixtieths';
import type { Message } from '@/lib/text/problem';
import { momentAt } from '@/lib/time/days';
import { formatDateAndTime } from '@/lib/time/format';
import { unlockWithSystem } from '@/operations/lock';
import { askForReset, finishReset, unlockWithPin } from '@/operations/lock-settings';

import { PinField } from './pin-field';
import { useNow } from './use-now';

function PinEntry(): ReactNode {
  const t = useT();
  const app = useApp();
  const [pin, setPin] = useState('');
  const [error, setError] = useState<Message>();
  const seconds = Math.ceil(waitLeft(usePreference(LOCK_ATTEMPTS), useNow()) / 1000);

  function submit(): void {
    if (pin === '' || seconds > 0 || unlockWithPin(app, pin)) return;
    setPin('');
    setError({ key: 'lock.pin.wrong' });
  }

  return (
    <>
      <PinField
        label={t('lock.pin.label')}
        value={pin}
        error={error}
        onChangeText={(typed) => {
          setPin(typed);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
      {seconds > 0 && <Banner tone="warning" text={t('lock.pin.wait', { time: formatSixtieths(seconds) })} />}
      <Button kind="main" label={t('lock.unlock')} disabled={seconds > 0} onPress={submit} />
    </>
  );
}

function ResetWait({ askedAt }: { askedAt: number }): ReactNode {
  const t = useT();
  const app = useApp();
  const locale = useLocale();
  const due = momentAt(askedAt + RESET_WAIT, app.services.clock);
  if (useNow() >= due.at)
    return (
      <Banner
        text={t('lock.reset.ready')}
        action={{ label: t('lock.reset.remove'), onPress: () => finishReset(app) }}
      />
    );
  const when = formatDateAndTime(due, locale, 'short');
  return <Banner tone="warning" text={t('lock.reset.waiting', { when })} />;
}

/** The way back in for someone who can't pass the check. It takes a day, and no data. */
function Reset({ label }: { label: string }): ReactNode {
  const t = useT();
  const app = useApp();
  const [offered, setOffered] = useState(false);
  const { resetAskedAt } = usePreference(LOCK_ATTEMPTS);
  if (resetAskedAt !== null) return <ResetWait askedAt={resetAskedAt} />;
  if (!offered) return <Button kind="plain" label={label} onPress={() => setOffered(true)} />;
  return (
    <Banner text={t('lock.reset.offer')} action={{ label: t('lock.reset.start'), onPress: () => askForReset(app) }} />
  );
}

export function UnlockForm(): ReactNode {
  const t = useT();
  const app = useApp();
  const usesPin = usePreference(LOCK)?.check.method === 'pin';
  return (
    <Column gap="md">
      {usesPin ? (
        <PinEntry />
      ) : (
        <Button
          kind="main"
          size="large"
          icon="lock-open"
          label={t('lock.unlock')}
          dataSet={{ autofocus: true }}
          onPress={() => void unlockWithSystem(app)}
        />
      )}
      {/* A phone's own passcode always works. */}
      {Platform.OS === 'web' && <Reset label={t(usesPin ? 'lock.reset.forgotPin' : 'lock.reset.cannot')} />}
    </Column>
  );
}
