import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary.js';
import { ToastHost } from './src/components/Toast.js';
import { FONTS } from './src/constants/fonts.js';
import { i18n, restoreLanguage } from './src/i18n/index.js';
import { DeviceContext } from './src/lib/device.js';
import RootNavigator from './src/navigation/RootNavigator.js';
import { openSession } from './src/offline/session.js';
import Splash from './src/screens/entrance/Splash.js';

const styles = StyleSheet.create({ root: { flex: 1 } });

function Launch({ device }) {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [{ session, error }, setOutcome] = useState({});

  useEffect(() => {
    const opening = restoreLanguage(device)
      .then(async () => ({ session: await openSession({ device, language: () => i18n.language }) }))
      .catch((failure) => ({ error: failure }));
    opening.then(setOutcome);
    return () => void opening.then((opened) => opened.session?.close());
  }, [device]);

  if (error) throw error;
  return session && (fontsLoaded || fontError) ? <RootNavigator session={session} /> : <Splash />;
}

/** `device` holds the phone's modules, or the stand-ins that another entry point hands in. */
export default function App({ device }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <ErrorBoundary onError={device.crashes.report}>
            <Launch device={device} />
          </ErrorBoundary>
          <ToastHost />
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
