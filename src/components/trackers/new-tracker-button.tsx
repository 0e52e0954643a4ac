import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Fab } from '@/components/ui/fab';
import { IconButton } from '@/components/ui/icon-button';
import { openNewTracker } from '@/context/navigation';
import { useCatalog } from '@/hooks/use-catalog';
import { useLayout } from '@/hooks/use-layout';
import { useT } from '@/hooks/use-t';

export function NewTrackerButton({ floating }: { floating?: boolean }): ReactNode {
  const t = useT();
  const catalog = useCatalog();
  const { wide } = useLayout();
  const press = { label: t('common.newTracker'), onPress: () => openNewTracker(catalog) };
  if (floating) return <Fab {...press} />;
  if (!wide) return <IconButton icon="add" {...press} />;
  return <Button kind="main" icon="add" iconOnly command="app.newTracker" {...press} />;
}
