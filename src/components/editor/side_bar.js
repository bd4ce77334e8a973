import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import usePalette from '../controls/use_palette';

/** A bar down the screen's `side`, clear of a notch and of the system's bars. */
export default function SideBar({side, style, children}) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const frame = {
    paddingTop: top,
    paddingBottom: bottom,
    backgroundColor: usePalette().bar,
  };
  const notch = side === 'left' ? {paddingLeft: left} : {paddingRight: right};
  return (
    <View style={[frame, notch]}>
      <View style={[styles.bar, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({bar: {flex: 1, paddingVertical: 6}});
