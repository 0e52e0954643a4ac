import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';

import { useApp } from '@/context/app';
import { forgetReadAhead } from '@/context/read-ahead';

import { deferred, partsSettled } from './deferred';

const Hosts = deferred('Hosts');

export const useFirstScreenShown = create<boolean>(() => false);

/** Brings in the rest of the app once the first screen has had its data and a frame to show it in. */
export function AfterFirstScreen(): ReactNode {
  const { store } = useApp();
  const due = useFirstScreenShown();
  useEffect(() => {
    const afterFrame = (then: () => void): void => void requestAnimationFrame(() => setTimeout(then));
    const onceAnswered = async (): Promise<void> => {
      forgetReadAhead();
      afterFrame(() => afterFrame(() => useFirstScreenShown.setState(true)));
    };
    void partsSettled().then(() => afterFrame(() => void store.read(onceAnswered)));
  }, [store]);
  return due && <Hosts />;
}
