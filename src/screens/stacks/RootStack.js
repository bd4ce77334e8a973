import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {raiseShield, useBackShield} from '../../components/controls/tap_shield';
import usePalette from '../../components/controls/use_palette';
import ErrorBoundary from '../../components/frame/error_boundary';
import Editor from '../editor/Editor';
import Detail from '../items/Detail';
import Save from '../items/Save';
import SaveLink from '../items/SaveLink';
import useUpkeep from '../launch/use_upkeep';
import Viewer from '../viewer/Viewer';
import Tabs from './Tabs';
import useEditRoutes from './use_edit_routes';

const Stack = createNativeStackNavigator();

// A swipe on these screens draws or pans. iOS would take it for Back.
const CANVAS = {gestureEnabled: false, fullScreenGestureEnabled: false};

const guardScreen = ({children, navigation}) => (
  <ErrorBoundary onLeave={() => navigation.goBack()}>{children}</ErrorBoundary>
);

export default function RootStack() {
  const {is_dark: dark, background} = usePalette();
  // The bars are our own, so a navigator paints only the ground.
  const colors = {...DefaultTheme.colors, background, card: background};
  const navigation = useNavigationContainerRef();
  useEditRoutes(navigation);
  useBackShield();
  useUpkeep();

  return (
    <NavigationContainer
      ref={navigation}
      theme={{...DefaultTheme, dark, colors}}
      documentTitle={{enabled: false}}
      onStateChange={raiseShield}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenLayout={guardScreen}>
          <Stack.Screen name="Editor" component={Editor} options={CANVAS} />
          <Stack.Screen name="Viewer" component={Viewer} options={CANVAS} />
          <Stack.Screen name="Save" component={Save} />
          <Stack.Screen name="SaveLink" component={SaveLink} />
          <Stack.Screen name="Detail" component={Detail} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
