import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import Archive from '../../stores/Archive';
import Settings from '../../stores/Settings';
import {formatBytes, formatNumber} from '../../utils/format';
import FactRow from '../cells/fact_row';
import MenuRow from '../cells/menu_row';
import Field, {Box} from '../forms/field';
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
      <Box testID="storage-used">
        {usage && (
          <>
            <FactRow name="Total" value={formatBytes(usage.bytes)} />
            <FactRow name="Images" value={formatNumber(usage.images)} />
            <FactRow name="Links" value={formatNumber(usage.links)} />
          </>
        )}
      </Box>
      {usage && usage.setAsideBytes !== null && (
        <Box hasControls>
          <MenuRow
            icon="delete"
            kind="danger"
            label="Remove the old archive"
            hint={`It was set aside, and takes another ${formatBytes(usage.setAsideBytes)}.`}
            testID="remove-set-aside"
            onPress={confirmRemoval}
          />
        </Box>
      )}
    </Field>
  );
});
