import { useEffect, type ReactNode } from 'react';

import { useApp } from '@/context/app';
import { asProblem, notifyFailure } from '@/context/notices';
import { refusals } from '@/surfaces/receive';
import { exchangeWithSurfaces } from '@/surfaces/start';

import { reviewRefusals } from './review-refusals';

export function SurfacesHost(): ReactNode {
  const app = useApp();
  useEffect(() => {
    let reviewing = false;
    const review = (): void => {
      if (reviewing) return;
      reviewing = true;
      void reviewRefusals(app)
        .catch(notifyFailure)
        .then(() => (reviewing = false));
    };
    const stops = [refusals.subscribe(review), app.services.lifecycle.onResume(review)];
    review();
    exchangeWithSurfaces(app.services).catch(asProblem);
    return () => stops.forEach((stop) => stop());
  }, [app]);
  return null;
}
