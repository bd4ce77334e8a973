import {Pressable, StyleSheet} from 'react-native';
import {OPACITY, SIZES} from '../../utils/theme';

/** The base of every control: a thumb-sized target that shows its state. */
export default function Tappable({
  style,
  disabled,
  disabledStyle = styles.disabled,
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
