import { ExpoRoot } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { pageToResume } from '@/components/nav/current-page';
import { InputRoot } from '@/components/ui/keyboard';
import { ServicesContext, type App } from '@/context/app';
import { asProblem } from '@/context/notices';
import { Problem } from '@/lib/text/problem';
import { guardBrowserBack } from '@/operations/browser-back';
import type { Services } from '@/platform/types';

import { AppProvider } from './app-provider';
import { routes } from './routes';
import { start } from './start';
import { StartFailure } from './start-failure';
import { UnderLock } from './under-lock';

const START_TIMEOUT_MS = 15_000;

void preventAutoHideAsync();
guardBrowserBack();

/** The whole app, on the services that its entry hands in. `children` are drawn above it. */
export function Root({ services, children }: { services: Services; children?: ReactNode }): ReactNode {
  const [started, setStarted] = useState<App | Problem>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const timer = setTimeout(() => setStarted(new Problem('storage.slow')), START_TIMEOUT_MS);
    void start(services)
      .catch(asProblem)
      // React draws a transition in short slices, which lets the first queries run meanwhile.
      .then((outcome) => startTransition(() => setStarted(outcome)))
      .finally(() => clearTimeout(timer));
    return () => clearTimeout(timer);
  }, [services, attempt]);

  useEffect(() => {
    if (started) hide();
  }, [started]);

  return (
    <SafeAreaProvider>
      <ServicesContext value={services}>
        {/* Nothing is drawn over the splash until the app has started, so that the wrong theme never flashes. */}
        {started && (
          <AppProvider app={started instanceof Problem ? null : started}>
            <InputRoot>
              {started instanceof Problem ? (
                <StartFailure problem={started} onRetry={() => setAttempt(attempt + 1)} />
              ) : (
                <UnderLock>
                  <ExpoRoot context={routes} location={pageToResume()} />
                  {children}
                </UnderLock>
              )}
            </InputRoot>
          </AppProvider>
        )}
      </ServicesContext>
    </SafeAreaProvider>
  );
}
