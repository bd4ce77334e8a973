import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {PaletteContext} from '../components/controls/use_palette';
import ErrorBoundary from '../components/frame/error_boundary';
import SheetHost from '../components/sheets/sheet_host';
import Launch from '../stores/Launch';
import {PALETTES} from '../utils/theme';
import Opening from './launch/Opening';
import RootStack from './stacks/RootStack';

export default observer(function Root() {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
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
        <PaletteContext value={palette}>
          <ErrorBoundary>
            {Launch.is_open ? <RootStack /> : <Opening />}
          </ErrorBoundary>
          <SheetHost />
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({root: {flex: 1}});
