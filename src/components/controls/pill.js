import {StyleSheet, View} from 'react-native';
import Label from './label';
import Tappable from './tappable';
import usePalette from './use_palette';

/** A chip. With `selected` set either way, it is one of a group of choices. */
export default function Pill({label, selected, ...props}) {
  const palette = usePalette();
  const choice =
    selected === undefined ? {} : {role: 'radio', 'aria-checked': selected};
  return (
    <Tappable {...choice} {...props}>
      <View
        style={[
          styles.pill,
          {backgroundColor: selected ? palette.accent : palette.input},
        ]}>
        <Label tone={selected ? 'on_accent' : 'text'} numberOfLines={1} inBar>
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
    paddingHorizontal: 12,
    borderRadius: 999,
  },
});
