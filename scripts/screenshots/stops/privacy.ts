import { forgetKeys, restart } from '../steps/device';
import { offerFolder } from '../steps/folder';
import { fill, key, press, submit } from '../steps/input';
import { look, until } from '../steps/looking';
import type { Step, Stops } from '../types';

const PIN = '2580';

const lockWithPin: Step[] = [fill('lock.pin.label', PIN), fill('lock.pin.again', PIN), submit];
const guess = (pin: string): Step[] => [fill('lock.pin.label', pin), key('Enter')];

/** The app lock, and the keys of a folder and a backup. */
export const PRIVACY: Stops = {
  lock: [
    '/settings/privacy',
    press('lock.use'),
    fill('lock.pin.label', '25'),
    submit,
    look('short-pin', 'lock.pin.invalid'),
    ...lockWithPin,
    look('options', 'lock.scope.label'),
    press('lock.now'),
    look('locked', 'lock.locked'),
    ...guess('1111'),
    press('lock.reset.forgotPin'),
    look('forgotten', 'lock.reset.offer'),
    press('lock.reset.start'),
    look('waiting', 'lock.reset.waiting'),
    ...guess(PIN),
  ],
  'lock-hidden': [
    '/settings/privacy',
    press('lock.use'),
    ...lockWithPin,
    press('lock.scope.label'),
    press('lock.scope.hidden'),
    press('lock.now'),
    press('lock.pin.change'),
    look('question', 'lock.reason'),
  ],
  'backup-key': ['/settings/data', press('encryption.backup.title'), until('encryption.keep.backup')],
  encryption: [
    '/settings/sync',
    look('offer', 'encryption.off.title'),
    press('encryption.off.action'),
    look('key', 'encryption.keep.encrypt'),
    press('encryption.key.saved'),
    look('on', 'encryption.show.title'),
    press('encryption.show.title'),
    look('shown', 'encryption.keep.show'),
    press('encryption.key.done'),
    press('encryption.turnOff.title'),
    look('question', 'encryption.turnOff.message'),
    press('encryption.turnOff.title'),
    until('encryption.off.title'),
  ],
  // Last, since it leaves the folder encrypted and disconnected.
  'folder-key': [
    '/settings/sync',
    press('encryption.off.action'),
    press('encryption.key.saved'),
    until('encryption.show.title'),
    forgetKeys,
    restart,
    '/settings/sync',
    look('needed', 'sync.failure.needsKey.text'),
    press('sync.disconnect.action'),
    press('sync.disconnect.action'),
    offerFolder(),
    press('sync.choose'),
    fill('encryption.key.sync', 'ABCD EFGH'),
    key('Enter'),
    look('refused', 'encryption.key.length'),
  ],
};
