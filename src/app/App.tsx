import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../i18n';
import type { Services } from '../services';
import { ServicesContext } from '../shared/hooks/useServices';
import { BackgroundTasks } from './BackgroundTasks';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { DataProvider } from './providers/DataProvider';
import { OverlayProvider } from './providers/OverlayProvider';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <DataProvider>
                <BackgroundTasks />
                <AppearanceProvider>
                  <ErrorBoundary services={services}>
                    <OverlayProvider>
                      <RootNavigator />
                    </OverlayProvider>
                  </ErrorBoundary>
                </AppearanceProvider>
              </DataProvider>
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
