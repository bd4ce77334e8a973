import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES} from '../../utils/theme';
import usePalette from '../controls/use_palette';

/** The controls under a canvas, in thumb reach and clear of the home bar. */
export default function BottomBar({children}) {
  const palette = usePalette();
  const {bottom, left, right} = useSafeAreaInsets();
  const frame = {
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
    backgroundColor: palette.bar,
    borderColor: palette.divider,
  };
  return (
    <View style={[styles.bar, frame]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth},
  column: {
    width: '100%',
    maxWidth: SIZES.column,
    gap: 4,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 6,
  },
});
