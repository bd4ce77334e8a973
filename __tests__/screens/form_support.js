// The forms and sheets as a phone runs them, over the real stores. Import this
// first. The test plays the native side: layouts, modals and the keyboard.
import './still_sheets';
import '../support/stores';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {currentSheet} from '../../src/components/sheets/present';
import SheetHost from '../../src/components/sheets/sheet_host';
import Detail from '../../src/screens/items/Detail';
import Save from '../../src/screens/items/Save';
import Archive from '../../src/stores/Archive';

export const PHONE = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};
export const PATIENCE = {timeout: 20000};

const Stack = createNativeStackNavigator();
const Tabs = () => null;

/** Shows `route`, if any, over the tabs. */
export async function showApp(route) {
  await Archive.refresh();
  const routes = [{name: 'Tabs'}, ...(route ? [route] : [])];
  render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <NavigationContainer initialState={{routes}}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Save" component={Save} />
          <Stack.Screen name="Detail" component={Detail} />
        </Stack.Navigator>
      </NavigationContainer>
      <SheetHost />
    </SafeAreaProvider>,
  );
}

export const find = id => screen.findByTestId(id, {}, PATIENCE);

export const findText = text => screen.findByText(text, {}, PATIENCE);

export async function press(id) {
  const control = await find(id);
  await act(async () => fireEvent.press(control));
}

export const type = async (id, text) =>
  fireEvent.changeText(await find(id), text);

export const showModal = () =>
  act(() => screen.UNSAFE_getByType(Modal).props.onShow());

export const sheetsClosed = () =>
  waitFor(() => expect(currentSheet()).toBeNull(), PATIENCE);

afterEach(async () => {
  currentSheet()?.close();
  await sheetsClosed();
});
