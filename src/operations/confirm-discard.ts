import { translate } from '@/context/language';
import { confirmed } from '@/context/questions';

export function confirmDiscard(): Promise<boolean> {
  return confirmed({
    title: translate('common.discard.title'),
    message: translate('common.discard.message'),
    label: translate('common.discard.confirm'),
    destructive: true,
    cancelLabel: translate('common.discard.cancel'),
  });
}
