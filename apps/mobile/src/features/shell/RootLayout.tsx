import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastProvider } from '@/components';
import { AccountProvider } from '@/features/account/AccountProvider';
import { CreditProvider } from '@/features/credits/CreditProvider';
import { InsightProvider } from '@/features/insights/InsightProvider';
import { SyncProvider } from '@/features/sync/SyncProvider';
import { useServices } from '@/services/services';
import { loadStores, type Stores } from '@/stores/load-stores';
import { StoresContext } from '@/stores/store-hooks';
import { fontAssets } from '@/theme';
import { AccountQueryProvider } from './AccountQueryProvider';
import { RootStack } from './RootStack';
import { ThemeRoot } from './ThemeRoot';

void SplashScreen.preventAutoHideAsync();

/** Returns null while loading. A failure is thrown to the route's error boundary. */
function useLoadedStores(): Stores | null {
  const { storage } = useServices();
  const [stores, setStores] = useState<Stores | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    loadStores(storage, { getNow: () => Date.now(), createId: randomUUID }).then(
      setStores,
      setLoadError,
    );
  }, [storage]);

  if (loadError) throw loadError;
  return stores;
}

export function RootLayout() {
  const { files, network } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const stores = useLoadedStores();
  const isReady = stores !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => onlineManager.setEventListener(network.subscribe), [network]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    void stores.cases.loadAllCases();
    void files.removeExportedFiles();
  }, [files, isReady, stores]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <StoresContext value={stores}>
          <AccountQueryProvider>
            <SyncProvider>
              <ThemeRoot>
                <ToastProvider>
                  <CreditProvider>
                    <InsightProvider>
                      <AccountProvider>
                        <RootStack />
                      </AccountProvider>
                    </InsightProvider>
                  </CreditProvider>
                </ToastProvider>
              </ThemeRoot>
            </SyncProvider>
          </AccountQueryProvider>
        </StoresContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
