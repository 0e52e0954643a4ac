import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button, Card, ListCard, Row } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { SwitchRow } from '@/components/ui/switch';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { LOCK } from '@/context/lock';
import { notify, notifyFailure } from '@/context/notices';
import { usePreference } from '@/context/preferences';
import { ask } from '@/context/questions';
import { useT } from '@/hooks';
import { LOCK_MINUTES, type LockSetting } from '@/lib/lock';
import { confirmOwner, lockAndSay } from '@/operations/lock';
import { changeLock, lockWithSystem, turnOffLock } from '@/operations/lock-settings';

import { PinSheet } from './pin-sheet';

const IS_PHONE = Platform.OS !== 'web';
const SCOPES = ['app', 'hidden'] as const;

function LockOptions({ setting, onChangePin }: { setting: LockSetting; onChangePin(): void }): ReactNode {
  const t = useT();
  const app = useApp();
  const shared = !useLayout().wide && { flexGrow: 1 };
  return (
    <Card>
      <SelectField
        label={t('lock.scope.label')}
        hint={t(`lock.scope.${setting.scope}Hint`)}
        choices={SCOPES.map((value) => ({ value, label: t(`lock.scope.${value}`) }))}
        value={setting.scope}
        onChange={(scope) => void changeLock(app, { scope })}
      />
      <SelectField
        label={t('lock.after.label')}
        hint={t(IS_PHONE ? 'lock.after.phoneHint' : 'lock.after.desktopHint')}
        choices={LOCK_MINUTES.map((value) => ({
          value,
          label: value === 0 ? t('lock.after.atOnce') : t('lock.after.minutes', { count: value }),
        }))}
        value={setting.afterMinutes}
        onChange={(afterMinutes) => void changeLock(app, { afterMinutes })}
      />
      <Row gap="sm" wrap>
        <Button icon="lock-closed" label={t('lock.now')} command="lock.now" onPress={lockAndSay} style={shared} />
        {setting.check.method === 'pin' && (
          <Button kind="outlined" label={t('lock.pin.change')} onPress={onChangePin} style={shared} />
        )}
      </Row>
    </Card>
  );
}

export function LockSection(): ReactNode {
  const t = useT();
  const app = useApp();
  const setting = usePreference(LOCK);
  const [choosingPin, setChoosingPin] = useState(false);

  async function turnOn(): Promise<void> {
    const hasSystemCheck = await app.services.deviceLock.isAvailable();
    if (IS_PHONE) return hasSystemCheck ? lockWithSystem(app) : notify({ text: t('lock.noPasscode'), failure: true });
    const answers = (['system', 'pin'] as const).map((value) => ({ value, label: t(`lock.method.${value}`) }));
    const method = hasSystemCheck ? await ask({ title: t('lock.method.question'), answers }) : 'pin';
    if (method === 'system') await lockWithSystem(app);
    setChoosingPin(method === 'pin');
  }

  const notes = [t('lock.note'), Platform.OS === 'android' && t('lock.noScreenshots')];
  return (
    <Section title={t('lock.title')} note={notes.filter(Boolean).join(' ')}>
      <ListCard>
        <SwitchRow
          icon="lock-closed"
          label={t('lock.use')}
          detail={t(`lock.with.${IS_PHONE ? 'phone' : (setting?.check.method ?? 'pin')}`)}
          value={setting !== null}
          onChange={(on) => void (on ? turnOn() : turnOffLock(app)).catch(notifyFailure)}
        />
      </ListCard>
      {setting && <LockOptions setting={setting} onChangePin={() => void confirmOwner(app).then(setChoosingPin)} />}
      {choosingPin && <PinSheet onClose={() => setChoosingPin(false)} />}
    </Section>
  );
}
