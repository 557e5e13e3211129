import {NavigationContainer} from '@react-navigation/native';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import type {Persistor} from 'redux-persist';
import {ErrorBoundary, SheetHost, ToastHost} from './components';
import {SelfieRequestBanner} from './components/notifications/SelfieRequestBanner';
import {ServicesContext} from './core/ServicesContext';
import {getStore} from './core/store';
import {useAppLifecycle} from './hooks/useAppLifecycle';
import {RootNavigator} from './navigation/RootNavigator';
import type {PlatformServices} from './platform';
import {darkTheme, lightTheme} from './theme';

const ThemedApp = ({persistor}: {persistor: Persistor}) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  useAppLifecycle(persistor);
  return (
    <PaperProvider theme={theme}>
      {/* Every screen is dark at the top. */}
      <StatusBar barStyle="light-content" />
      <ErrorBoundary>
        <NavigationContainer
          theme={theme.navigation}
          documentTitle={{enabled: false}}>
          <SheetHost>
            <RootNavigator />
          </SheetHost>
          <SelfieRequestBanner />
        </NavigationContainer>
      </ErrorBoundary>
      <ToastHost />
    </PaperProvider>
  );
};

export const App = ({services}: {services: PlatformServices}) => {
  const {store, persistor} = getStore(services);
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemedApp persistor={persistor} />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
};

const styles = StyleSheet.create({root: {flex: 1}});
