import { use, useState } from 'react';

import { PreloadedContext } from '@/context/current-page';

/** What `read` gave when the dialog opened. A preloaded dialog is drawn earlier than that, and so reads twice. */
export function useAtOpening<Value>(read: () => Value): Value {
  const isPreloaded = use(PreloadedContext);
  const [kept, setKept] = useState(() => ({ isPreloaded, value: read() }));
  if (kept.isPreloaded !== isPreloaded) setKept({ isPreloaded, value: read() });
  return kept.value;
}
