import {StyleSheet, View} from 'react-native';
import Settings from '../../stores/Settings';
import {formatBytes} from '../../utils/format';
import MenuRow from '../cells/menu_row';
import usePalette from '../controls/use_palette';
import {boxStyle} from '../forms/field';
import {attempt, confirmDelete} from '../sheets/ask';

const confirmRemoval = () =>
  confirmDelete({
    title: 'Remove the old archive?',
    message:
      'It may hold images and notes that are nowhere else. They will be removed from this device. This cannot be undone.',
    label: 'Remove',
    action: () =>
      attempt('The old archive was not removed', Settings.removeSetAside()),
  });

/** An archive that could not be read. */
export default function SetAsideRow({bytes}) {
  return (
    <View style={[boxStyle(usePalette(), {}), styles.box]}>
      <MenuRow
        icon="delete"
        kind="danger"
        label="Remove the old archive"
        hint={`It was set aside, and takes another ${formatBytes(bytes)}.`}
        testID="remove-set-aside"
        onPress={confirmRemoval}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {paddingHorizontal: 0, paddingVertical: 0},
});
