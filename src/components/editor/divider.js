import {StyleSheet, View} from 'react-native';
import usePalette from '../controls/use_palette';

/** Between two groups in a row. It takes no room from their targets. */
export default function Divider() {
  return (
    <View style={[styles.line, {backgroundColor: usePalette().divider}]} />
  );
}

const styles = StyleSheet.create({
  line: {width: 1, marginRight: -1, marginVertical: 8},
});
