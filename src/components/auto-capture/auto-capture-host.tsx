import { useEffect, type ReactNode } from 'react';

import { useApp } from '@/context/app';
import { startCapture } from '@/context/auto-capture';
import { sweepDraftMedia } from '@/context/media';
import { asProblem } from '@/context/notices';
import { usePreference } from '@/context/preferences';
import { WEATHER_CONFIG } from '@/context/weather-preferences';

import { AddressSheet } from './address-sheet';

export function AutoCaptureHost(): ReactNode {
  const app = useApp();
  const config = usePreference(WEATHER_CONFIG);
  // A corrected address may answer where the old one didn't.
  useEffect(() => startCapture(app).retry(), [app, config]);
  useEffect(() => void sweepDraftMedia(app).catch(asProblem), [app]);
  return <AddressSheet />;
}
