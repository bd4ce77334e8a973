import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import Archive from '../../stores/Archive';
import Selection from '../../stores/Selection';
import {countOf} from '../../utils/format';
import {SIZES} from '../../utils/theme';
import Button from '../controls/button';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import {attempt, confirmDelete, pickCategory} from '../sheets/ask';

const selectedItems = () => countOf(Selection.ids.size, 'item');

function hiddenItems() {
  const count = Selection.hidden_ids.length;
  return count > 0
    ? `${countOf(count, 'selected item')} ${count > 1 ? 'are' : 'is'} not in this list.`
    : undefined;
}

const move = () =>
  pickCategory({
    title: `Move ${selectedItems()} to`,
    message: hiddenItems(),
    onChoose: id => attempt('Nothing was moved', Selection.moveTo(id)),
  });

const remove = () =>
  confirmDelete({
    title: `Delete ${selectedItems()}?`,
    message: [
      hiddenItems(),
      `${selectedItems()} will be removed from this device. This cannot be undone.`,
    ]
      .filter(Boolean)
      .join(' '),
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
  const hidden = hiddenItems();
  const button = {
    inBar: true,
    disabled: Selection.ids.size === 0,
    style: styles.button,
  };
  return (
    <View style={[styles.bar, {backgroundColor: bar, borderColor: divider}]}>
      {hidden && (
        <Label
          size="small"
          tone="muted"
          inBar
          aria-live="polite"
          testID="selection-hidden"
          style={styles.hidden}>
          {hidden}
        </Label>
      )}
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
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  hidden: {width: '100%', textAlign: 'center'},
  button: {flex: 1},
});
