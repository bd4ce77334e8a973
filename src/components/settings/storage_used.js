import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import Settings from '../../stores/Settings';
import {countOf, formatBytes} from '../../utils/format';
import Label from '../controls/label';
import Field from '../forms/field';
import {attempt} from '../sheets/ask';

export default observer(function StorageUsed() {
  const {usage} = Settings;
  useFocusEffect(
    useCallback(() => {
      attempt('Storage could not be measured', Settings.measureUsage());
    }, []),
  );

  return (
    <Field label="Storage used">
      <Label testID="storage-used">
        <Label size="title">{usage ? formatBytes(usage.bytes) : '…'}</Label>
        {usage &&
          `  ${countOf(usage.images, 'image')}, ${countOf(usage.links, 'link')}`}
      </Label>
    </Field>
  );
});
