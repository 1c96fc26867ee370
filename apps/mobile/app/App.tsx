import { useCallback, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Device } from '../src/device/device';
import { finishLaunch, launch } from '../src/features/launch/launch';
import { ServicesContext, type Services } from '../src/store/services';
import { createTheme, ThemeContext } from '../src/theme/theme';
import { ErrorBoundary } from './ErrorBoundary';
import { OnFirstList } from './firstList';
import { RootStack } from './navigation/RootStack';

interface Props {
  device: Device;
  /** The phone's Dynamic Type size, as a multiple of the default. */
  textScale: number;
  /** Called once the first list is on screen. */
  onReady?(services: Services): void;
}

function Running({ device, onReady }: Omit<Props, 'textScale'>) {
  const [{ services, error }, setOutcome] = useState<{ services?: Services; error?: unknown }>({});
  useEffect(() => {
    const showError = (reason: unknown) => setOutcome({ error: reason });
    launch(device, showError).then((launched) => setOutcome({ services: launched }), showError);
  }, [device]);
  const onFirstList = useCallback(() => {
    if (!services) return;
    void finishLaunch(services);
    onReady?.(services);
  }, [services, onReady]);

  if (error) throw error;
  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <OnFirstList value={onFirstList}>
        <RootStack />
      </OnFirstList>
    </ServicesContext>
  );
}

/** Measures the safe area, unless whatever hosts the app has already said what it is. */
function SafeArea({ children }: { children: ReactNode }) {
  return useContext(SafeAreaInsetsContext) ? (
    children
  ) : (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
  );
}

export function App({ textScale, ...props }: Props) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(() => createTheme(scheme, textScale), [scheme, textScale]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.ground }}>
      <ThemeContext value={theme}>
        <SafeArea>
          <ErrorBoundary>
            <Running {...props} />
          </ErrorBoundary>
        </SafeArea>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}
