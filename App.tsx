import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { configureApi } from './src/api';
import { AppLock, createLockPolicy, ErrorBoundary } from './src/features/auth';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { operations } from './src/navigation/features';
import { type Services, ServicesContext } from './src/services';
import {
  clearSession,
  restorePreferences,
  restoreSession,
  trackCrashIdentity,
  useLock,
  usePreferences,
  useSession,
} from './src/session';
import { SyncProvider } from './src/sync';
import { themes } from './src/theme';
import { Splash, Toast } from './src/ui';

export interface AppProps {
  services: Services;
  apiUrl: string;
}

export function App({ services: deviceServices, apiUrl }: AppProps): ReactElement {
  const { services, observeLifecycle } = useMemo(() => createLockPolicy(deviceServices), [deviceServices]);
  useEffect(observeLifecycle, [observeLifecycle]);
  useEffect(() => trackCrashIdentity(services.crashReporter), [services]);

  const isLocked = useLock(state => state.isLocked);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferences(state => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ServicesContext value={services}>
      <ThemeProvider theme={themes[scheme]}>
        <GestureHandlerRootView style={StyleSheet.absoluteFill}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
              <Startup services={services} apiUrl={apiUrl} />
              {!isLocked && <Toast />}
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </ServicesContext>
  );
}

function Startup({ services, apiUrl }: AppProps): ReactElement {
  const [isRestored, setIsRestored] = useState(false);
  const language = usePreferences(state => state.language);

  useEffect(() => void i18n.changeLanguage(language), [language]);

  useEffect(() => {
    configureApi({
      baseUrl: apiUrl,
      getToken: () => useSession.getState().token,
      onUnauthorized: () => clearSession(services, { hasTimedOut: true }),
    });
    Promise.all([restoreSession(services), restorePreferences(services.keyValueStorage)])
      .catch(services.crashReporter.reportError)
      .finally(() => setIsRestored(true));
  }, [services, apiUrl]);

  if (!isRestored) {
    return <Splash />;
  }
  return (
    <ErrorBoundary onError={services.crashReporter.reportError}>
      <SyncProvider operations={operations} fallback={<Splash />}>
        <AppLock>
          <RootNavigator />
        </AppLock>
      </SyncProvider>
    </ErrorBoundary>
  );
}
