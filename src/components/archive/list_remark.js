import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Archive from '../../stores/Archive';
import Reading from '../../stores/Reading';
import {countOf} from '../../utils/format';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';
import {ADD_BUTTON_ROOM} from './add_button';

const SHOWN_MS = 4000;

function describeUnread({waiting_count: count, problem}) {
  if (!problem) {
    return `${countOf(count, 'image is', 'images are')} still to be read`;
  }
  const cause =
    problem.kind === 'no-space'
      ? 'there is not enough space'
      : 'the app cannot read words';
  return `${countOf(count, 'picture is', 'pictures are')} not searched: ${cause}`;
}

/** Says how many images a search has not looked into. */
export const UnreadLine = observer(function UnreadLine() {
  const {divider} = usePalette();
  const {search, type} = Archive.listing.query;
  const isShown = search !== '' && type !== 'link' && Reading.waiting_count > 0;
  return (
    isShown && (
      <Label
        size="small"
        tone="muted"
        testID="unread"
        style={[styles.unread, {borderColor: divider}]}>
        {describeUnread(Reading)}
      </Label>
    )
  );
});

/** Says that the filters hide some of a search's matches, and shows them. */
const HiddenMatches = observer(function HiddenMatches() {
  const {text} = usePalette();
  const {hidden_count, rows} = Archive.listing;
  return (
    hidden_count > 0 &&
    rows.length > 0 && (
      <Tappable
        testID="search-everywhere"
        aria-live="polite"
        style={[styles.line, {backgroundColor: text}]}
        onPress={() => Archive.searchEverywhere()}>
        <Label tone="background" size="small" inBar style={styles.words}>
          Filters hide {countOf(hidden_count, 'match', 'matches')}
        </Label>
        <Label tone="background" size="small" bold inBar>
          Show all
        </Label>
      </Tappable>
    )
  );
});

/**
 * One line about the list: briefly where items went, and otherwise what the
 * filters hide. The brief one's time runs while Archive is in view.
 */
export default observer(function ListRemark() {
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

  return announcement ? (
    <View
      role="status"
      testID="announcement"
      style={[styles.line, styles.passing, {backgroundColor: palette.text}]}>
      <Label tone="background" numberOfLines={4} inBar style={styles.words}>
        {announcement.text}
      </Label>
    </View>
  ) : (
    <HiddenMatches />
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
    maxWidth: SIZES.column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 8,
    borderRadius: SIZES.radius,
  },
  passing: {pointerEvents: 'none'},
  words: {flex: 1},
  unread: {
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
