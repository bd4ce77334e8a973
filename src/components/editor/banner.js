import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';

/** A strip under a screen's header, about work that is not saved yet. */
export default function Banner({title, message, children}) {
  const {note, divider} = usePalette();
  return (
    <View
      style={[styles.banner, {backgroundColor: note, borderColor: divider}]}>
      <Label bold inBar role="heading" numberOfLines={3}>
        {title}
      </Label>
      {message && (
        <Label tone="muted" inBar numberOfLines={5}>
          {message}
        </Label>
      )}
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 4,
    padding: SIZES.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: 6,
  },
});
