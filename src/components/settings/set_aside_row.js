import {StyleSheet, View} from 'react-native';
import Settings from '../../stores/Settings';
import {formatBytes} from '../../utils/format';
import MenuRow from '../cells/menu_row';
import usePalette from '../controls/use_palette';
import {boxStyle} from '../forms/field';
import {attempt, confirmDelete} from '../sheets/ask';

const confirmRemoval = () =>
  confirmDelete({
    title: 'Remove the damaged archive?',
    message:
      'It may hold images and notes that were not in your backup. They will be removed from this device. This cannot be undone.',
    label: 'Remove',
    action: () =>
      attempt('The damaged archive was not removed', Settings.removeSetAside()),
  });

/** The damaged archive that a restore set aside. */
export default function SetAsideRow({bytes}) {
  return (
    <View style={[boxStyle(usePalette(), {}), styles.box]}>
      <MenuRow
        icon="delete"
        kind="danger"
        label="Remove the damaged archive"
        hint={`A restore set it aside. It takes another ${formatBytes(bytes)}.`}
        testID="remove-set-aside"
        onPress={confirmRemoval}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {paddingHorizontal: 0, paddingVertical: 0},
});
