import {StyleSheet, View} from 'react-native';
import usePalette from './use_palette';

/** How much of some work is done. `share` runs from 0 to 1. */
export default function ProgressBar({share, label}) {
  const palette = usePalette();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: palette.divider}]}>
      <View style={{width: `${percent}%`, backgroundColor: palette.accent}} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden'},
});
