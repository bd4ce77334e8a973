import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Archive from '../../stores/Archive';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import {ADD_BUTTON_ROOM} from './add_button';

const SHOWN_MS = 4000;

/** A brief line on where items went. Its time runs while Archive is in view. */
export default observer(function Announcement() {
  const palette = usePalette();
  const {announcement} = Archive;

  useFocusEffect(
    useCallback(() => {
      if (announcement) {
        AccessibilityInfo.announceForAccessibility(announcement.text);
        const timer = setTimeout(Archive.announce, SHOWN_MS, null);
        return () => clearTimeout(timer);
      }
    }, [announcement]),
  );

  return (
    announcement && (
      <View
        role="status"
        testID="announcement"
        style={[styles.line, {backgroundColor: palette.text}]}>
        <Label tone="background" numberOfLines={4} inBar>
          {announcement.text}
        </Label>
      </View>
    )
  );
});

const styles = StyleSheet.create({
  // It floats beside the Add button, so no row moves as it comes and goes.
  line: {
    position: 'absolute',
    right: ADD_BUTTON_ROOM,
    bottom: (ADD_BUTTON_ROOM - SIZES.target) / 2,
    left: SIZES.gutter,
    minHeight: SIZES.target,
    justifyContent: 'center',
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 8,
    borderRadius: SIZES.radius,
    pointerEvents: 'none',
  },
});
