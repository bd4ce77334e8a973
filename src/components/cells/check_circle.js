import {StyleSheet, View} from 'react-native';
import Icon from '../controls/icon';
import usePalette from '../controls/use_palette';

/** Shows whether its row is selected. */
export default function CheckCircle({checked}) {
  const {accent, muted} = usePalette();
  const colors = checked
    ? {borderColor: accent, backgroundColor: accent}
    : {borderColor: muted};
  return (
    <View style={[styles.circle, colors]}>
      {checked && <Icon name="check" size={16} tone="on_accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  // It takes as much of a row as the Details button, so no words move.
  circle: {
    width: 24,
    height: 24,
    marginLeft: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 12,
  },
});
