import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import usePalette from '../controls/use_palette';

/** A bar along the screen's bottom, clear of the home bar and of a notch. */
export default function useBottomBarStyle() {
  const {bar, divider} = usePalette();
  const {bottom, left, right} = useSafeAreaInsets();
  return {
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
    backgroundColor: bar,
    borderColor: divider,
    borderTopWidth: StyleSheet.hairlineWidth,
  };
}
