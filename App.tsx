import './src/theme/global.css';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import PaletteProvider from './src/components/PaletteProvider';
import MissingDataModal from './src/components/settings/MissingDataModal';
import StoreProviders from './src/components/StoreProviders';
import {useLaunch} from './src/hooks/useLaunch';
import {KeyboardProvider} from './src/native/keyboard';
import ScreenStack from './src/navigation/ScreenStack';
import CannotOpenScreen from './src/screens/launch/CannotOpenScreen';

const App = () => {
  const {outcome, retry} = useLaunch();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {outcome?.store ? (
            <StoreProviders store={outcome.store}>
              <ScreenStack />
              {outcome.isDataMissing && <MissingDataModal />}
            </StoreProviders>
          ) : (
            outcome && (
              <PaletteProvider preference={outcome.theme}>
                <CannotOpenScreen reason={outcome.reason} onRetry={retry} />
              </PaletteProvider>
            )
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
