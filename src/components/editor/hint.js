import {StyleSheet} from 'react-native';
import Label from '../controls/label';

// A bar that grew with a hint would resize the canvas as the hint came and went.
const MOST_TEXT_SCALE = 1.2;

/** A few words in a bar: two lines, or a narrow column if the bar `isUpright`. */
export default function Hint({isUpright, children}) {
  return (
    <Label
      tone="muted"
      size="tiny"
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      numberOfLines={isUpright ? undefined : 2}
      adjustsFontSizeToFit
      style={styles.hint}>
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  hint: {flexShrink: 1, paddingHorizontal: 4, textAlign: 'center'},
});
