import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {View} from 'react-native';
import Settings from '../../stores/Settings';
import {formatBytes, formatNumber} from '../../utils/format';
import FactRow from '../cells/fact_row';
import usePalette from '../controls/use_palette';
import {boxStyle} from '../forms/box_style';
import Field from '../forms/field';
import {attempt} from '../sheets/ask';

export default observer(function StorageUsed() {
  const palette = usePalette();
  const {usage} = Settings;
  useFocusEffect(
    useCallback(() => {
      attempt('Storage could not be measured', Settings.measureUsage());
    }, []),
  );

  return (
    <Field label="Storage used">
      <View testID="storage-used" style={boxStyle(palette, {fill: 'card'})}>
        {usage && (
          <>
            <FactRow name="Total" value={formatBytes(usage.bytes)} />
            <FactRow name="Images" value={formatNumber(usage.images)} />
            <FactRow name="Links" value={formatNumber(usage.links)} />
          </>
        )}
      </View>
    </Field>
  );
});
