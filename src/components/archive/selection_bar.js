import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import Archive from '../../stores/Archive';
import Selection from '../../stores/Selection';
import {countOf} from '../../utils/format';
import {SIZES} from '../../utils/theme';
import Button from '../controls/button';
import usePalette from '../controls/use_palette';
import {attempt, confirmDelete, pickCategory} from '../sheets/ask';

const selectedItems = () => countOf(Selection.ids.size, 'item');

const move = () =>
  pickCategory({
    title: `Move ${selectedItems()} to`,
    onChoose: id => attempt('Nothing was moved', Selection.moveTo(id)),
  });

const remove = () =>
  confirmDelete({
    title: `Delete ${selectedItems()}?`,
    message: `${Selection.ids.size > 1 ? 'They' : 'It'} will be removed from this device. This cannot be undone.`,
    label: `Delete ${selectedItems()}`,
    action: () => attempt('Nothing was deleted', Selection.delete()),
  });

function stopSelectingOnBack() {
  if (Platform.OS === 'android') {
    return BackHandler.addEventListener('hardwareBackPress', () => {
      Archive.setSelecting(false);
      return true;
    }).remove;
  }
}

/** What can be done with the selected rows. */
export default observer(function SelectionBar() {
  const {bar, divider} = usePalette();
  useFocusEffect(stopSelectingOnBack);
  const button = {
    inBar: true,
    disabled: Selection.ids.size === 0,
    style: styles.button,
  };
  return (
    <View style={[styles.bar, {backgroundColor: bar, borderColor: divider}]}>
      <Button
        icon="move"
        label="Move"
        testID="selection-move"
        onPress={move}
        {...button}
      />
      <Button
        kind="danger"
        icon="delete"
        label="Delete"
        testID="selection-delete"
        onPress={remove}
        {...button}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  button: {flex: 1},
});
