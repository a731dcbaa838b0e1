import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {RootErrorBoundary} from './src/components/RootErrorBoundary';
import {ToastHost} from './src/components/ToastHost';
import {AppProviders} from './src/contexts/AppProviders';
import {RouteObjectsProvider} from './src/contexts/RouteObjectsContext';
import {RootStack} from './src/navigation/RootStack';
import type {AppServices} from './src/services/AppServices';

type AppProps = {services: AppServices};

export function App({services}: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          {/* The stores outlive a crash, so that an open editor's input is kept. */}
          <AppProviders services={services}>
            <RootErrorBoundary>
              <RouteObjectsProvider>
                <RootStack />
              </RouteObjectsProvider>
            </RootErrorBoundary>
          </AppProviders>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
