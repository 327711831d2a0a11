import type {ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {LaunchView} from './src/components/LaunchView';
import {ServicesContext} from './src/context/ServicesContext';
import {i18n} from './src/i18n/i18n';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {DeviceServices} from './src/services/deviceServices';
import {StateProvider} from './src/state/StateProvider';

const App = ({services}: {services: DeviceServices}): ReactElement => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <StatusBar barStyle="light-content" />
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <ErrorBoundary onError={services.reportError}>
            <StateProvider fallback={<LaunchView />}>
              <RootNavigator />
            </StateProvider>
          </ErrorBoundary>
        </ServicesContext>
      </I18nextProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
