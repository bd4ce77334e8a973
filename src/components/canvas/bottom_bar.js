import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import {useBottomBarStyle} from '../frame/page';

/** The controls under a canvas, in thumb reach and clear of the home bar. */
export default function BottomBar({style, children}) {
  return (
    <View style={[useBottomBarStyle(), styles.bar]}>
      <View style={[styles.column, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignItems: 'center'},
  column: {
    width: '100%',
    maxWidth: SIZES.column,
    gap: 4,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 6,
  },
});
