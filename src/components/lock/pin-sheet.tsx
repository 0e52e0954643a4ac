import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { useApp } from '@/context/app';
import { useT } from '@/hooks';
import { checkNewPin, LEAST_PIN_DIGITS } from '@/lib/lock/pin';
import { lockWithPin } from '@/operations/lock-settings';

import { PinField } from './pin-field';

export function PinSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useT();
  const app = useApp();
  const second = useRef<TextInput>(null);
  const [pin, setPin] = useState('');
  const [again, setAgain] = useState('');
  const [errors, setErrors] = useState<ReturnType<typeof checkNewPin>>({});

  function save(): void {
    const found = checkNewPin(pin, again);
    setErrors(found);
    if (found.pin || found.again) return;
    lockWithPin(app, pin);
    onClose();
  }

  return (
    <Sheet
      title={t('lock.pin.choose')}
      width={400}
      onClose={onClose}
      onSubmit={save}
      footer={<Button kind="main" size="large" label={t('common.save')} onPress={save} />}
    >
      <PinField
        label={t('lock.pin.label')}
        hint={t('lock.pin.hint', { least: LEAST_PIN_DIGITS })}
        value={pin}
        error={errors.pin}
        onChangeText={setPin}
        onSubmitEditing={() => second.current?.focus()}
      />
      <PinField
        ref={second}
        label={t('lock.pin.again')}
        value={again}
        error={errors.again}
        onChangeText={setAgain}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
