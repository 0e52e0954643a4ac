import { translate } from '@/context/language';
import { ask } from '@/context/questions';

export async function confirmDiscard(): Promise<boolean> {
  const answer = await ask({
    title: translate('common.discard.title'),
    message: translate('common.discard.message'),
    answers: [{ value: 'discard', label: translate('common.discard.confirm'), destructive: true }],
    cancelLabel: translate('common.discard.cancel'),
  });
  return answer === 'discard';
}
