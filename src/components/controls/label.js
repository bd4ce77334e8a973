import {StyleSheet, Text} from 'react-native';
import {BAR_TEXT_SCALE, FONTS, TEXT_SIZES} from '../../utils/theme';
import usePalette from './use_palette';

/** Text in the app's font. `size` and `tone` name values of the theme. */
export default function Label({
  size = 'body',
  tone = 'text',
  bold = size === 'title',
  inBar = false,
  style,
  ...props
}) {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={inBar ? BAR_TEXT_SCALE : undefined}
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
  // With no least width, a browser lets one long word widen its row.
  regular: {fontFamily: FONTS.regular, minWidth: 0},
  bold: {fontFamily: FONTS.bold, minWidth: 0},
});
