import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Archive from '../../stores/Archive';
import {SIZES} from '../../utils/theme';
import Pill from '../controls/pill';
import SearchBox from './search_box';

const TYPES = [
  {type: null, label: 'All'},
  {type: 'image', label: 'Images'},
  {type: 'link', label: 'Links'},
];

export default observer(function FilterBar() {
  return (
    <View style={styles.bar}>
      <SearchBox />
      <View role="radiogroup" aria-label="Type" style={styles.types}>
        {TYPES.map(({type, label}) => (
          <Pill
            key={label}
            label={label}
            selected={Archive.type === type}
            canRepeat
            testID={`type-${type ?? 'all'}`}
            onPress={() => Archive.show({type})}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The types move to a second line when the search needs the whole first one.
  bar: {
    minHeight: SIZES.bar,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 3,
  },
  types: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
