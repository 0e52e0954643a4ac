import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';

type PropsOf<Part> = Part extends ComponentType<infer Props> ? Props : never;

interface LazyBundle<Parts> {
  /** After a failure, the next call tries again. */
  load(): Promise<Parts>;
  settled(): Promise<unknown>;
  useLoaded(): boolean;
  /** One of its components, which starts the load. Unlike `lazy`, it draws in the same frame once that is done. */
  part<Name extends keyof Parts>(name: Name): (props: PropsOf<Parts[Name]>) => ReactNode;
}

export function lazyBundle<Parts>(fetchParts: () => Promise<Parts>): LazyBundle<Parts> {
  const useParts = create<{ parts?: Parts }>(() => ({}));
  let loading: Promise<Parts> | undefined;

  function load(): Promise<Parts> {
    loading ??= fetchParts().then(
      (parts) => {
        useParts.setState({ parts });
        return parts;
      },
      (failure: unknown) => {
        loading = undefined;
        throw failure;
      },
    );
    return loading;
  }

  return {
    load,
    settled: () => Promise.allSettled([loading]),
    useLoaded: () => useParts(({ parts }) => parts !== undefined),
    part: (name) =>
      function Deferred(props) {
        const { parts } = useParts();
        const [failure, setFailure] = useState<unknown>();
        useEffect(() => {
          if (!parts) load().catch(setFailure);
        }, [parts]);
        if (failure) throw failure;
        const Loaded = parts?.[name] as ComponentType | undefined;
        return Loaded && <Loaded {...(props as object)} />;
      },
  };
}
