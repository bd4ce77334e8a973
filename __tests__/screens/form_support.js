// The forms and sheets as a phone runs them, over the real stores. Import this
// first. The test plays the native side: layouts, modals and the keyboard.
import './still_sheets';
import '../intake/support';
import '../support/stores';
import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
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
import SaveLink from '../../src/screens/items/SaveLink';
import useEditRoutes from '../../src/screens/stacks/use_edit_routes';
import Archive from '../../src/stores/Archive';
import Editor from '../../src/stores/Editor';

// No image is opened here.
jest.mock('../../src/api/Haptics', () => ({}));
jest.mock('../../src/api/pixels/Pixels', () => ({
  open: () => ({
    ready: Promise.resolve({width: 10, height: 10}),
    encode: () => ({image: new Promise(() => {})}),
    close() {},
  }),
}));
jest.mock('../../src/components/items/encoding_summary', () => 'Summary');

export const PHONE = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};
export const PATIENCE = {timeout: 20000};

const Stack = createNativeStackNavigator();
const Blank = () => null;

function App() {
  const navigation = useNavigationContainerRef();
  useEditRoutes(navigation);
  return (
    <SafeAreaProvider initialMetrics={PHONE}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Tabs" component={Blank} />
          <Stack.Screen
            name="Editor"
            component={Blank}
            listeners={{focus: () => navigation.navigate('Save')}}
          />
          <Stack.Screen name="Save" component={Save} />
          <Stack.Screen name="SaveLink" component={SaveLink} />
          <Stack.Screen name="Detail" component={Detail} />
        </Stack.Navigator>
      </NavigationContainer>
      <SheetHost />
    </SafeAreaProvider>
  );
}

/** Shows the tabs, and over them any form that `openForm()` asks for. */
export async function showApp(openForm) {
  await Archive.refresh();
  Editor.shown.forEach(Editor.release);
  render(<App />);
  await act(async () => openForm?.());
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
