import { Linking, Platform } from 'react-native';

import { translate } from '@/context/language';
import { ask, confirmed } from '@/context/questions';
import type { Permission } from '@/platform/permissions/types';

/** Explains a permission before the system prompt. If it is blocked, tells the user where to enable it. */
export async function obtainPermission(
  permission: Permission,
  { title, reason }: { title: string; reason: string },
): Promise<boolean> {
  const status = await permission.status();
  if (status === 'granted') return true;
  // Apple allows no way to back out before its own prompt, which gives the reason from the app's usage text.
  if (status === 'askable' && Platform.OS === 'ios') return (await permission.request()) === 'granted';
  const cancelLabel = translate('common.permission.decline');
  if (status === 'askable') {
    const label = translate('common.permission.continue');
    return (
      (await confirmed({ title, message: reason, label, cancelLabel })) && (await permission.request()) === 'granted'
    );
  }
  const inBrowser = Platform.OS === 'web';
  const answer = await ask({
    title,
    message: `${reason} ${translate(inBrowser ? 'common.permission.blockedInBrowser' : 'common.permission.blocked')}`,
    answers: inBrowser ? [] : [{ value: 'open', label: translate('common.permission.openSettings') }],
    cancelLabel: inBrowser ? translate('common.close') : cancelLabel,
  });
  if (answer) await Linking.openSettings();
  return false;
}
