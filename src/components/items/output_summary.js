import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {formatSize} from '../../utils/format';
import Icon from '../controls/icon';
import Label from '../controls/label';

/** The size at which the edited image will be saved. */
export default observer(function OutputSummary({session: {output}}) {
  return (
    <View testID="output-size" style={styles.summary}>
      <Icon name="image" size={18} tone="muted" />
      <Label size="small" tone="muted" style={styles.words}>
        Saved as WEBP, {formatSize(output)}
        {output.is_much_reduced &&
          '. That is under half its size: cropping keeps more detail.'}
      </Label>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 8},
  words: {flex: 1},
});
