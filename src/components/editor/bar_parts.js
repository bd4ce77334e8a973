// What the Editor's bars are made of.
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';

/** A bar down the screen's `side`, clear of a notch and of the system's bars. */
export function SideBar({side, style, children}) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const frame = {
    paddingTop: top,
    paddingBottom: bottom,
    backgroundColor: usePalette().bar,
  };
  const notch = side === 'left' ? {paddingLeft: left} : {paddingRight: right};
  return (
    <View style={[frame, notch]}>
      <View style={[styles.sideBar, style]}>{children}</View>
    </View>
  );
}

/** The way on: Save, or Crop's Apply. */
export function MainButton({label, ...props}) {
  const {accent} = usePalette();
  return (
    <Tappable style={styles.main} {...props}>
      <View style={[styles.mainFace, {backgroundColor: accent}]}>
        <Label bold inBar tone="on_accent">
          {label}
        </Label>
      </View>
    </Tappable>
  );
}

/** One choice of a radio group. */
export const Option = ({label, isChosen, ...props}) => (
  <Tappable
    role="radio"
    aria-label={label}
    aria-checked={isChosen}
    canRepeat
    {...props}
  />
);

/** Between two groups in a row. It takes no room from their targets. */
export const Divider = () => (
  <View style={[styles.divider, {backgroundColor: usePalette().input}]} />
);

const styles = StyleSheet.create({
  sideBar: {flex: 1, paddingVertical: 6},
  main: {marginHorizontal: 6},
  mainFace: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: 999,
  },
  divider: {width: 1, marginRight: -1, marginVertical: 8},
});
