import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/Overlay';
import { StorageNotice } from '@/features/notices/StorageNotice';
import type { Services } from '@/lib/services';
import { ServicesContext, StoreContext } from '@/store/hooks';
import { themes } from '@/theme/colors';
import { ThemeContext } from '@/theme/use-theme';

import { ErrorBoundary } from './shell/ErrorBoundary';
import { Housekeeping } from './shell/Housekeeping';
import { Navigation } from './shell/Navigation';
import { useLaunch } from './shell/use-launch';

/** The whole app. An entry point hands it the services that it runs on. */
export function Root({ services }: { services: Services }): ReactNode {
  const store = useLaunch(services);
  const theme = themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  useEffect(() => void setBackgroundColorAsync(theme.page), [theme]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <ThemeContext value={theme}>
        <ServicesContext value={services}>
          {store && (
            <StoreContext value={store}>
              <Housekeeping />
              <StorageNotice>
                <ErrorBoundary>
                  <Navigation />
                  <OverlayHost />
                </ErrorBoundary>
              </StorageNotice>
            </StoreContext>
          )}
        </ServicesContext>
      </ThemeContext>
    </SafeAreaProvider>
  );
}
