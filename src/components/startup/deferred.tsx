import { useEffect, useState, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';

import type * as Parts from './deferred-parts';

type Name = keyof typeof Parts;

const useParts = create<{ parts?: typeof Parts }>(() => ({}));

/** Whether the deferred bundle has loaded. It doesn't start the load. */
export const useDeferredLoaded = (): boolean => useParts(({ parts }) => parts !== undefined);

let loading: Promise<void> | undefined;

/** Waits for a load that is under way. It doesn't start one. */
export const partsSettled = async (): Promise<void> => loading;

/** After a failure, the next part to be drawn tries again. */
export function loadParts(onFailure: (failure: unknown) => void = () => undefined): void {
  loading = import('./deferred-parts').then((parts) => useParts.setState({ parts }), onFailure);
}

/**
 * A component from the bundle that loads just after the first screen. Unlike `lazy`, it draws in the same frame
 * once that bundle has loaded. Call it outside components.
 */
export function deferred<Part extends Name>(name: Part): (props: ComponentProps<(typeof Parts)[Part]>) => ReactNode {
  return function Deferred(props) {
    const { parts } = useParts();
    const [failure, setFailure] = useState<unknown>();
    useEffect(() => {
      if (!parts) loadParts(setFailure);
    }, [parts]);
    if (failure) throw failure;
    const Loaded = parts?.[name] as ComponentType | undefined;
    return Loaded && <Loaded {...(props as object)} />;
  };
}

/** The same for a part that can wait: it appears with the bundle, and doesn't make that load any sooner. */
export function onceLoaded<Part extends Name>(name: Part): ReturnType<typeof deferred<Part>> {
  const Deferred = deferred(name) as ComponentType;
  return function OnceLoaded(props) {
    return useDeferredLoaded() && <Deferred {...(props as object)} />;
  };
}
