import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Archive from '../../stores/Archive';
import {BAR_TEXT_SCALE, SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Input from '../controls/input';
import usePalette from '../controls/use_palette';
import IconButton from '../header/icon_button';

// The tap that takes the focus away must land before the bar moves.
const SHRINK_DELAY_MS = 300;

/** True while `isOn` is, and for a moment longer. */
function useLingering(isOn) {
  const [wasOn, setWasOn] = useState(isOn);
  useEffect(() => {
    const timer = setTimeout(setWasOn, isOn ? 0 : SHRINK_DELAY_MS, isOn);
    return () => clearTimeout(timer);
  }, [isOn]);
  return isOn || wasOn;
}

/** Takes the whole width of its bar while it is in use. */
export default observer(function SearchBox() {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const isWide = useLingering(isFocused) || Archive.search !== '';
  return (
    <View style={[styles.box, isWide && styles.wide]}>
      <View
        style={[
          styles.pill,
          {
            backgroundColor: palette.input,
            borderColor: isFocused ? palette.accent : palette.input,
          },
        ]}>
        <Icon name="search" size={16} tone="muted" />
      </View>
      <Input
        role="searchbox"
        aria-label="Search titles, notes and addresses"
        placeholder="Search"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        testID="search"
        value={Archive.search}
        style={styles.input}
        onChangeText={Archive.typeSearch}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {Archive.search !== '' && (
        <IconButton
          icon="close"
          size={16}
          tone="muted"
          label="Clear search"
          testID="search-clear"
          onPress={() => Archive.show({search: ''})}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    flexBasis: 96,
    flexDirection: 'row',
    alignItems: 'center',
  },
  wide: {flexBasis: '100%'},
  // As tall as a pill, behind a target as tall as a thumb.
  pill: {
    position: 'absolute',
    top: 6,
    right: 0,
    bottom: 6,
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
    paddingLeft: 32,
    paddingRight: 0,
    position: 'relative',
  },
});
