import {StyleSheet, View} from 'react-native';
import Tappable from '../controls/tappable';

/** Choices that share a row's width evenly. */
export const OptionRow = ({label, children}) => (
  <View role="radiogroup" aria-label={label} style={styles.row}>
    {children}
  </View>
);

/** One of a row of choices. `chosenStyle` marks the one that is taken. */
export default function Option({
  label,
  isChosen,
  chosenStyle,
  children,
  ...props
}) {
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      canRepeat
      style={styles.option}
      {...props}>
      <View style={[styles.ring, isChosen && chosenStyle]}>{children}</View>
    </Tappable>
  );
}

const RING = 38;

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  // Eight of these must still fit across the narrowest phone.
  option: {flex: 1, minWidth: 0},
  ring: {
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
