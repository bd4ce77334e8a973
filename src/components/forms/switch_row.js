import {StyleSheet, View} from 'react-native';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';

/** A switch whose whole row is the one control, for a thumb and a screen reader. */
export default function SwitchRow({label, hint, value, onChange, ...props}) {
  const {accent, muted} = usePalette();
  return (
    <Tappable
      canRepeat
      role="switch"
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
      {...props}>
      <View style={styles.words}>
        <Label inBar>{label}</Label>
        <Label size="small" tone="muted" inBar>
          {hint}
        </Label>
      </View>
      <View style={[styles.track, {backgroundColor: value ? accent : muted}]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12},
  words: {flex: 1},
  track: {width: 50, padding: 3, borderRadius: 15},
  thumb: {width: 24, height: 24, borderRadius: 12, backgroundColor: 'white'},
  thumbOn: {alignSelf: 'flex-end'},
});
