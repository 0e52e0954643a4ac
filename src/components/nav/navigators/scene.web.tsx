import './scenes.css';

import { useState, type ReactNode } from 'react';

import { CatalogContext } from '@/context/app';
import { useCatalog } from '@/hooks';

interface SceneProps {
  focused: boolean;
  /** False under another page, though not under a dialog. */
  shown: boolean;
  children: ReactNode;
}

/** One screen of a navigator. While it is covered it keeps the catalog that it last showed, and so isn't redrawn. */
export function Scene({ focused, shown, children }: SceneProps): ReactNode {
  const catalog = useCatalog();
  const [lastShown, setLastShown] = useState(catalog);
  if (shown && lastShown !== catalog) setLastShown(catalog);
  return (
    <div className="scene" aria-hidden={!focused} data-left={shown ? undefined : ''}>
      <CatalogContext value={lastShown}>{children}</CatalogContext>
    </div>
  );
}
