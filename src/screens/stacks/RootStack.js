import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {raiseShield} from '../../components/controls/tap_shield';
import usePalette from '../../components/controls/use_palette';
import EditorLauncher from '../../components/editor/editor_launcher';
import ErrorBoundary from '../../components/frame/error_boundary';
import {navigationTheme} from '../../utils/theme';
import Editor from '../editor/Editor';
import Detail from '../items/Detail';
import Save from '../items/Save';
import useUpkeep from '../launch/use_upkeep';
import Viewer from '../viewer/Viewer';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

// A swipe on these screens draws or pans. iOS would take it for Back.
const CANVAS = {gestureEnabled: false, fullScreenGestureEnabled: false};

const guardScreen = ({children, navigation}) => (
  <ErrorBoundary onLeave={() => navigation.goBack()}>{children}</ErrorBoundary>
);

const withLauncher = ({children, state, navigation}) => (
  <>
    {children}
    <EditorLauncher routes={state.routes} navigation={navigation} />
  </>
);

export default function RootStack() {
  const theme = navigationTheme(usePalette());
  useUpkeep();

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{enabled: false}}
      onStateChange={raiseShield}>
      <Stack.Navigator
        layout={withLauncher}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenLayout={guardScreen}>
          <Stack.Screen name="Editor" component={Editor} options={CANVAS} />
          <Stack.Screen name="Viewer" component={Viewer} options={CANVAS} />
          <Stack.Screen name="Save" component={Save} />
          <Stack.Screen name="Detail" component={Detail} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
