import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import usePalette from '../components/controls/use_palette';
import ErrorBoundary from '../components/frame/error_boundary';
import SheetHost from '../components/sheets/sheet_host';
import Launch from '../stores/Launch';
import Opening from './launch/Opening';
import RootStack from './stacks/RootStack';

export default observer(function Root() {
  const palette = usePalette();
  useEffect(() => {
    Launch.open();
  }, []);

  return (
    <GestureHandlerRootView
      style={[styles.root, {backgroundColor: palette.background}]}>
      <StatusBar
        barStyle={palette.is_dark ? 'light-content' : 'dark-content'}
      />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary>
          {Launch.is_open ? <RootStack /> : <Opening />}
        </ErrorBoundary>
        <SheetHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({root: {flex: 1}});
