import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';

export default function PrivacyStatement() {
  const {note, divider} = usePalette();
  return (
    <View style={[styles.card, {backgroundColor: note, borderColor: divider}]}>
      <View style={styles.heading}>
        <Icon name="lock" size={18} />
        <Label bold role="heading" style={styles.title}>
          Everything stays on this device
        </Label>
      </View>
      <Label>
        The app has no account, sends nothing and collects nothing. It sees only
        the images that you choose, and links open in your browser.
      </Label>
      <Label>
        Nothing leaves the app unless you share an item or make a backup, and
        then only to the app or place that you choose.
      </Label>
      <Label>
        Without a backup, uninstalling the app or losing the phone loses the
        archive. To move to a new phone, back up here and restore the file
        there.
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 8,
    padding: SIZES.gutter,
    borderWidth: 1,
    borderRadius: SIZES.radius,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
});
