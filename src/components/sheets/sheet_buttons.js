import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Button from '../controls/button';

/** A sheet's last row: Cancel, and the button whose props are `action`, if any. */
export default function SheetButtons({action, onCancel}) {
  return (
    <View style={styles.row}>
      <Button
        kind="plain"
        label="Cancel"
        testID="sheet-cancel"
        style={styles.button}
        onPress={onCancel}
      />
      {action && <Button style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: SIZES.gutter},
  button: {flexGrow: 1},
});
