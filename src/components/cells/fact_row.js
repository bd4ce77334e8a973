import {StyleSheet, View} from 'react-native';
import Label from '../controls/label';

/** A named value that cannot be edited. */
export default function FactRow({name, value}) {
  return (
    <View accessible style={styles.row}>
      <Label tone="muted">{name}</Label>
      <Label>{value}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingVertical: 4,
  },
});
