import { useEffect, type ReactNode } from 'react';

import { useApp } from '@/context/app';
import { sweepDraftMedia } from '@/context/media';
import { asProblem } from '@/context/notices';
import { usePreference } from '@/context/preferences';
import { startCapture } from '@/context/surroundings';
import { WEATHER_SOURCE } from '@/context/weather-preferences';

import { AddressSheet } from './address-sheet';

export function SurroundingsHost(): ReactNode {
  const app = useApp();
  const source = usePreference(WEATHER_SOURCE);
  // A corrected address may answer where the old one didn't.
  useEffect(() => startCapture(app).retry(), [app, source]);
  useEffect(() => void sweepDraftMedia(app).catch(asProblem), [app]);
  return <AddressSheet />;
}
