import {type ReactElement, useEffect} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {FormatProvider} from './context/FormatContext';
import {ServicesContext} from './context/ServicesContext';
import {useClockRefresh} from './hooks/useClockRefresh';
import {AppNavigation} from './navigation/AppNavigation';
import {LockGate} from './screens/lock/LockGate';
import {CrashBoundary} from './screens/recovery/CrashBoundary';
import {LaunchScreen} from './screens/recovery/LaunchScreen';
import {RecoveryScreen} from './screens/recovery/RecoveryScreen';
import {StorageFailureBanner} from './screens/recovery/StorageFailureBanner';
import type {Services} from './services/types';
import {getAppStore} from './store/appStore';
import {useAppDispatch, useAppSelector} from './store/hooks';
import {loadStoredData} from './store/storageThunks';
import {layout} from './theme/layout';
import {ThemeProvider} from './theme/ThemeProvider';

function AppContent(): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.storage.status);
  useClockRefresh();
  useEffect(() => {
    dispatch(loadStoredData());
  }, [dispatch]);

  if (status === 'loading') {
    return <LaunchScreen />;
  }
  // The recovery screen exports data, so it is behind the lock too.
  return (
    <LockGate>
      <StorageFailureBanner>
        {status === 'ready' ? (
          <AppNavigation />
        ) : (
          <RecoveryScreen failure={status} />
        )}
      </StorageFailureBanner>
    </LockGate>
  );
}

function ThemedApp(): ReactElement {
  const themePreference = useAppSelector(state => state.preferences.theme);
  return (
    <ThemeProvider preference={themePreference}>
      <FormatProvider>
        <CrashBoundary>
          <AppContent />
        </CrashBoundary>
      </FormatProvider>
    </ThemeProvider>
  );
}

export function App({services}: {services: Services}): ReactElement {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <ServicesContext.Provider value={services}>
          <Provider store={getAppStore(services)}>
            <ThemedApp />
          </Provider>
        </ServicesContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
