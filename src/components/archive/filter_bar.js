import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Archive from '../../stores/Archive';
import {BAR_TEXT_SCALE, SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Input from '../controls/input';
import Pill from '../controls/pill';
import usePalette from '../controls/use_palette';
import IconButton from '../header/icon_button';

const TYPES = [
  {type: null, label: 'All'},
  {type: 'image', label: 'Images'},
  {type: 'link', label: 'Links'},
];

// About seven letters, at the usual size of text.
const LEAST_SEARCH_WIDTH = 96;

/** Once it has words, its icon gives them its room. */
const SearchBox = observer(function SearchBox() {
  const {accent, input} = usePalette();
  const [isFocused, setFocused] = useState(false);
  const scale = Math.min(useWindowDimensions().fontScale, BAR_TEXT_SCALE);
  const isEmpty = Archive.search === '';
  return (
    <View style={[styles.box, {flexBasis: LEAST_SEARCH_WIDTH * scale}]}>
      <View
        style={[
          styles.pill,
          {backgroundColor: input, borderColor: isFocused ? accent : input},
        ]}>
        {isEmpty && <Icon name="search" size={16} tone="muted" />}
      </View>
      <Input
        role="searchbox"
        aria-label="Search the archive"
        placeholder="Search"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        testID="search"
        value={Archive.search}
        style={[styles.input, isEmpty && styles.afterIcon]}
        onChangeText={Archive.typeSearch}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {!isEmpty && (
        <IconButton
          icon="close"
          size={16}
          tone="muted"
          label="Clear search"
          testID="search-clear"
          style={styles.clear}
          onPress={() => Archive.show({search: ''})}
        />
      )}
    </View>
  );
});

export default observer(function FilterBar({style}) {
  return (
    <View style={[styles.bar, style]}>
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
  // The types move to a second line where they leave the search too little room.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: SIZES.gutter,
  },
  types: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 4},
  box: {flexGrow: 1, flexDirection: 'row', alignItems: 'center'},
  // As tall as a pill, behind a target as tall as a thumb.
  pill: {
    position: 'absolute',
    top: 5,
    right: 0,
    bottom: 5,
    left: 0,
    justifyContent: 'center',
    paddingLeft: 10,
    borderWidth: 1,
    borderRadius: 999,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.target,
    paddingVertical: 0,
    paddingLeft: 12,
    paddingRight: 0,
    position: 'relative',
  },
  afterIcon: {paddingLeft: 32},
  // The words may run up to its cross, which a small phone needs.
  clear: {marginLeft: -14},
});
