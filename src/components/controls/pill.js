import {StyleSheet, View} from 'react-native';
import Label from './label';
import Tappable from './tappable';
import usePalette from './use_palette';

/**
 * With `selected` set either way, it is one of a group of choices. In a group
 * that `isQuiet`, the chosen one has an outline in place of the accent.
 */
export default function Pill({label, selected, isQuiet, ...props}) {
  const {accent, background, input, muted} = usePalette();
  const choice =
    selected === undefined ? {} : {role: 'radio', 'aria-checked': selected};
  const chosen = isQuiet
    ? {backgroundColor: background, borderColor: muted}
    : {backgroundColor: accent, borderColor: accent};
  return (
    <Tappable {...choice} {...props}>
      <View
        style={[
          styles.pill,
          selected ? chosen : {backgroundColor: input, borderColor: input},
        ]}>
        <Label
          size={isQuiet ? 'small' : 'body'}
          tone={selected && !isQuiet ? 'on_accent' : 'text'}
          numberOfLines={1}
          inBar>
          {label}
        </Label>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderWidth: 1,
    borderRadius: 999,
  },
});
