import {StyleSheet, Text} from 'react-native';
import {FONTS, TEXT_SIZES} from '../../utils/theme';
import usePalette from './use_palette';

/** Text in the app's font. `size` and `tone` name values of the theme. */
export default function Label({
  size = 'body',
  tone = 'text',
  bold = size === 'title',
  style,
  ...props
}) {
  const color = usePalette()[tone];
  return (
    <Text
      style={[
        bold ? styles.bold : styles.regular,
        {color, fontSize: TEXT_SIZES[size]},
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  regular: {fontFamily: FONTS.regular},
  bold: {fontFamily: FONTS.bold},
});
