import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Tappable from '../controls/tappable';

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
      style={styles.option}
      {...props}>
      <View style={[styles.ring, isChosen && chosenStyle]}>{children}</View>
    </Tappable>
  );
}

const RING = 40;

const styles = StyleSheet.create({
  // Eight of these must still fit across the narrowest phone.
  option: {width: SIZES.target, minWidth: 0, flexShrink: 1},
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
