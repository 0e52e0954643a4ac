import { useEffect, useState, type ReactNode } from 'react';

import { useApp } from '@/context/app';

import { deferred, partsSettled } from './deferred';

const Hosts = deferred('Hosts');

/** Loads the rest of the app after the first screen has been painted with its data, so as not to delay that. */
export function AfterFirstScreen(): ReactNode {
  const { store } = useApp();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const afterFrame = (then: () => void): void => void requestAnimationFrame(() => setTimeout(then));
    const onceAnswered = async (): Promise<void> => afterFrame(() => afterFrame(() => setDue(true)));
    void partsSettled().then(() => afterFrame(() => void store.read(onceAnswered)));
  }, [store]);
  return due && <Hosts />;
}
