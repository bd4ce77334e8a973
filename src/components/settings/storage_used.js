import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {View} from 'react-native';
import Archive from '../../stores/Archive';
import Settings from '../../stores/Settings';
import {formatBytes, formatNumber} from '../../utils/format';
import FactRow from '../cells/fact_row';
import usePalette from '../controls/use_palette';
import Field, {boxStyle} from '../forms/field';
import {attempt} from '../sheets/ask';
import SetAsideRow from './set_aside_row';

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
        <SetAsideRow bytes={usage.setAsideBytes} />
      )}
    </Field>
  );
});
