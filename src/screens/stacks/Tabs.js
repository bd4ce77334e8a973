import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useFocusEffect} from '@react-navigation/native';
import ErrorBoundary from '../../components/frame/error_boundary';
import TabBar from '../../components/frame/tab_bar';
import Reading from '../../stores/Reading';
import ArchiveTab from '../archive/ArchiveTab';
import CategoriesTab from '../categories/CategoriesTab';
import SettingsTab from '../settings/SettingsTab';

const Tab = createBottomTabNavigator();

const drawTabBar = props => <TabBar {...props} />;
const guardTab = ({children}) => <ErrorBoundary>{children}</ErrorBoundary>;

export default function Tabs() {
  useFocusEffect(Reading.watch);
  return (
    <Tab.Navigator
      tabBar={drawTabBar}
      screenLayout={guardTab}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Archive" component={ArchiveTab} />
      <Tab.Screen name="Categories" component={CategoriesTab} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
}
