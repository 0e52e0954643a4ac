import type { ReactNode } from 'react';

export function WeatherSettings(): ReactNode {
  return null;
}
