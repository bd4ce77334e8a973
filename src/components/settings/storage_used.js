import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Archive from '../../stores/Archive';
import Settings from '../../stores/Settings';
import {formatBytes, formatNumber} from '../../utils/format';
import FactRow from '../cells/fact_row';
import MenuRow from '../cells/menu_row';
import usePalette from '../controls/use_palette';
import Field, {boxStyle} from '../forms/field';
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

export default observer(function StorageUsed() {
  const palette = usePalette();
  const {usage} = Settings;
  const isFocused = useIsFocused();
  const {revision} = Archive;
  useEffect(() => {
    if (isFocused) {
      attempt('Storage could not be measured', Settings.measureUsage());
    }
  }, [isFocused, revision]);

  return (
    <Field label="Storage used">
      <View testID="storage-used" style={boxStyle(palette, {})}>
        {usage && (
          <>
            <FactRow name="Total" value={formatBytes(usage.bytes)} />
            <FactRow name="Images" value={formatNumber(usage.images)} />
            <FactRow name="Links" value={formatNumber(usage.links)} />
          </>
        )}
      </View>
      {usage && usage.setAsideBytes !== null && (
        <View style={[boxStyle(palette, {}), styles.box]}>
          <MenuRow
            icon="delete"
            kind="danger"
            label="Remove the old archive"
            hint={`It was set aside, and takes another ${formatBytes(usage.setAsideBytes)}.`}
            testID="remove-set-aside"
            onPress={confirmRemoval}
          />
        </View>
      )}
    </Field>
  );
});

const styles = StyleSheet.create({
  box: {paddingHorizontal: 0, paddingVertical: 0},
});
