import { useEffect, useState } from 'react';

import { useServices } from '@/context/app';

/** Undefined while it is looked up, and null until sync has brought it. */
export function useMediaUri(hash: string, mimeType: string): string | null | undefined {
  const { media } = useServices();
  const [found, setFound] = useState<{ hash: string; uri: string | null }>();

  useEffect(() => {
    let wanted = true;
    const find = async (): Promise<void> => {
      const uri = await media.uri(hash, mimeType).catch(() => null);
      if (wanted) setFound({ hash, uri });
    };
    void find();
    const stop = media.onWrite((written) => written === hash && void find());
    return () => {
      wanted = false;
      stop();
    };
  }, [media, hash, mimeType]);

  return found?.hash === hash ? found.uri : undefined;
}
