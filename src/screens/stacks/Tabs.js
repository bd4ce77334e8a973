import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useFocusEffect} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/controls/icon';
import Label from '../../components/controls/label';
import Tappable from '../../components/controls/tappable';
import ErrorBoundary from '../../components/frame/error_boundary';
import {useBottomBarStyle} from '../../components/frame/page';
import Reading from '../../stores/Reading';
import ArchiveTab from '../archive/ArchiveTab';
import CategoriesTab from '../categories/CategoriesTab';
import SettingsTab from '../settings/SettingsTab';

/** The stock bar has a fixed height, which clips large text. This one grows. */
function TabBar({state, navigation}) {
  return (
    <View role="tablist" style={[useBottomBarStyle(), styles.bar]}>
      {state.routes.map(({key, name}, index) => {
        const isOnShow = index === state.index;
        const id = name.toLowerCase();
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={isOnShow}
            testID={`tab-${id}`}
            style={styles.tab}
            canRepeat
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}>
            <Icon name={id} size={24} tone={isOnShow ? 'accent' : 'muted'} />
            <Label
              size="tiny"
              bold={isOnShow}
              tone={isOnShow ? 'text' : 'muted'}
              inBar>
              {name}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
}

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

const styles = StyleSheet.create({
  bar: {flexDirection: 'row'},
  tab: {flex: 1, gap: 3, paddingTop: 8, paddingBottom: 6},
});
