import {StyleSheet} from 'react-native';
import {SIZES} from '../../utils/theme';

/** The box around a field's value. `fill` names a colour of the palette. */
export function boxStyle(palette, {fill = 'input', error, isFocused}) {
  const edge = isFocused ? palette.accent : palette.divider;
  return [
    styles.box,
    {
      backgroundColor: palette[fill],
      borderColor: error ? palette.danger : edge,
    },
  ];
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZES.target,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: SIZES.radius,
  },
});
