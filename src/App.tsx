import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CrashMessage } from './components/common/CrashMessage';
import { ToastHost } from './components/common/ToastHost';
import { useStartup } from './hooks/useStartup';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { type Services, ServicesContext } from './platform/services';
import { PlanUnavailableScreen } from './screens/PlanUnavailableScreen';
import { createQueryClient } from './services/queryClient';
import type { AppStores } from './stores/appStores';
import { StoresContext, useAppStore } from './stores/storesContext';
import { surfaces } from './theme/colors';
import { createPaperTheme } from './theme/paperTheme';

function AppContent() {
  const hasPlan = useAppStore('plan', (state) => state.plan !== null);
  const { status, retry } = useStartup();
  if (status === 'loading') return null;
  if (status === 'failed') return <CrashMessage resetErrorBoundary={retry} />;
  return hasPlan ? <RootNavigator /> : <PlanUnavailableScreen />;
}

export function App({ services, stores }: { services: Services; stores: AppStores }) {
  const [queryClient] = useState(createQueryClient);
  const language = useStore(stores.settings, (state) => state.language);
  const paperTheme = useMemo(() => createPaperTheme(language), [language]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <SafeAreaProvider>
                <PaperProvider theme={paperTheme}>
                  <StatusBar style="light" />
                  <ErrorBoundary FallbackComponent={CrashMessage}>
                    <AppContent />
                  </ErrorBoundary>
                  <ToastHost />
                </PaperProvider>
              </SafeAreaProvider>
            </QueryClientProvider>
          </I18nextProvider>
        </StoresContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: surfaces.landing.background },
});
