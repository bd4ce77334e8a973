import {Pressable, StyleSheet} from 'react-native';
import {OPACITY, SIZES} from '../../utils/theme';
import {takeTap} from './tap_shield';

/**
 * The base of every control: a thumb-sized target that shows its state, and
 * takes a double tap as one. `canRepeat` is for one whose every tap counts.
 */
export default function Tappable({
  style,
  disabled,
  disabledStyle = styles.disabled,
  canRepeat,
  onPress,
  ...props
}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && disabledStyle,
      ]}
      onPress={event => takeTap(event, onPress, canRepeat)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZES.target,
    minHeight: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: OPACITY.pressed},
  disabled: {opacity: OPACITY.disabled},
});
