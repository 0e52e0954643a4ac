import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFound } from '@/components/nav/not-found';
import { useServices } from '@/context/app';
import { useCatalog } from '@/hooks';
import { DEVICE_MEASURES } from '@/lib/records/sources';
import { configOf } from '@/lib/sources/connected';

import { DeviceForm } from './device-form';
import { WebForm } from './web-form';

export function NewSource(): ReactNode {
  const params = useLocalSearchParams<{ measure: string }>();
  const { deviceSources } = useServices();
  if (params.measure === 'web') {
    return <WebForm config={{ measure: 'web', address: '', path: [], every: 'hour', unitId: null }} />;
  }
  const measure = DEVICE_MEASURES.find((known) => known === params.measure && deviceSources[known]);
  return measure ? <DeviceForm key={measure} config={{ measure, skippedListIds: [] }} /> : <NotFound />;
}

export function EditSource(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const catalog = useCatalog();
  const config = configOf(catalog, id);
  const saved = catalog.trackerById.get(id);
  if (!config) return <NotFound />;
  if (config.measure === 'web') return <WebForm key={id} config={config} saved={saved} />;
  return <DeviceForm key={id} config={config} saved={saved} />;
}
