import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import CrashBoundary from './components/CrashBoundary';
import GestureRoot from './navigation/GestureRoot';
import Root from './navigation/Root';
import { store } from './store';
import { colors } from './theme';

export default function App() {
  return (
    <GestureRoot style={styles.app}>
      <Provider store={store}>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <CrashBoundary frame={SafeAreaView}>
            <Root />
          </CrashBoundary>
        </SafeAreaProvider>
      </Provider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.page },
});
