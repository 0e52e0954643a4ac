import { useRef, useState } from 'react';

import { useServices } from '@/context/app';
import { asProblem } from '@/context/notices';
import type { Message } from '@/lib/text/problem';

interface Answer {
  /** Undefined until an address has been read. */
  tree?: unknown;
  loading?: boolean;
  failure?: Message;
}

interface WebTree extends Answer {
  load(address: string): void;
  clear(): void;
}

/** Reads an address for a form. An answer that comes after the next `load` or `clear` is dropped. */
export function useWebTree(): WebTree {
  const { web } = useServices();
  const [answer, setAnswer] = useState<Answer>({});
  const latest = useRef<Promise<Answer>>(null);
  return {
    ...answer,
    load(address) {
      const reading = web.read(address).then<Answer, Answer>(
        (tree) => ({ tree }),
        (error: unknown) => ({ failure: asProblem(error) }),
      );
      latest.current = reading;
      setAnswer({ loading: true });
      void reading.then((read) => latest.current === reading && setAnswer(read));
    },
    clear() {
      latest.current = null;
      setAnswer({});
    },
  };
}
