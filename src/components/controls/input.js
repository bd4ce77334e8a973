import {StyleSheet, TextInput} from 'react-native';
import {FONTS, TEXT_SIZES} from '../../utils/theme';
import {forgetTap} from './tap_shield';
import usePalette from './use_palette';

/** A bare text input in the app's font and colours. */
export default function Input({style, onChangeText, ...props}) {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      style={[styles.input, {color: palette.text}, style]}
      onChangeText={text => {
        forgetTap();
        onChangeText(text);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: FONTS.regular,
    fontSize: TEXT_SIZES.body,
    // Its box shows the focus, in place of a browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
