import type { ReactNode } from 'react';

import { Button, Fab } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { useCatalog, useT } from '@/hooks';
import { openNewTracker } from '@/operations/navigation';

/** It floats on a phone, and stands in the header of a wide window. */
export function NewTrackerButton(): ReactNode {
  const t = useT();
  const catalog = useCatalog();
  const { wide } = useLayout();
  const press = { label: t('common.newTracker'), onPress: () => openNewTracker(catalog) };
  if (!wide) return <Fab {...press} />;
  return <Button kind="main" icon="add" iconOnly command="app.newTracker" {...press} />;
}
