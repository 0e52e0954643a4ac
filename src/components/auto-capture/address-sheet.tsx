import type { ReactNode } from 'react';
import { create } from 'zustand';

import { Text } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { useT } from '@/hooks';

import { AddressForm } from './address-form';

const useAsking = create<{ close?(): void }>(() => ({}));

/** Opens the form of Settings → Weather over whatever is being edited. Resolves when it closes, saved or not. */
export const askForAddress = (): Promise<void> =>
  new Promise((resolve) =>
    useAsking.setState({
      close() {
        useAsking.setState({ close: undefined });
        resolve();
      },
    }),
  );

export function AddressSheet(): ReactNode {
  const t = useT();
  const { close } = useAsking();
  if (!close) return null;
  return (
    <Sheet title={t('autoCapture.obstacles.address.title')} width={560} onClose={close}>
      <Text tone="supporting">{`${t('autoCapture.source.intro')} ${t('autoCapture.source.alsoInSettings')}`}</Text>
      <AddressForm onSaved={close} />
    </Sheet>
  );
}
