import {StyleSheet, View} from 'react-native';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import {useBottomBarStyle} from './page';

/** The stock bar has a fixed height, which clips large text. This one grows. */
export default function TabBar({state, navigation}) {
  return (
    <View role="tablist" style={[useBottomBarStyle(), styles.bar]}>
      {state.routes.map(({key, name}, index) => {
        const isCurrent = index === state.index;
        const id = name.toLowerCase();
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={isCurrent}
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
            <Icon name={id} size={24} tone={isCurrent ? 'accent' : 'muted'} />
            <Label
              size="tiny"
              bold={isCurrent}
              tone={isCurrent ? 'text' : 'muted'}
              inBar>
              {name}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row'},
  tab: {flex: 1, gap: 3, paddingTop: 8, paddingBottom: 6},
});
