import {StyleSheet, View} from 'react-native';
import {HOW_TO_MEND} from '../../utils/stored_problems';
import Label from '../controls/label';

const TITLES = {
  'file-missing': 'Image file not found',
  'file-damaged': 'Image file damaged',
};
// In less room than this the words would be cut.
const LEAST_ROOM = {w: 200, h: 140};

const hasRoom = ({rect}) => rect.w >= LEAST_ROOM.w && rect.h >= LEAST_ROOM.h;

/** Says why parts of a page are dark, each in its place: see canvas/photo/gaps.js. */
export default function GapNotices({gaps}) {
  return gaps.filter(hasRoom).map(({kind, rect: {x, y, w, h}}, index) => (
    <View
      key={index}
      accessible
      role="alert"
      testID="lost-part"
      style={[styles.notice, {left: x, top: y, width: w, height: h}]}>
      <Label bold inBar style={styles.words}>
        {TITLES[kind]}
      </Label>
      <Label inBar size="small" style={styles.words}>
        This part of the page cannot be shown. {HOW_TO_MEND}
      </Label>
    </View>
  ));
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 24,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // A lost part is the same dark grey in light and dark.
  words: {color: 'white', textAlign: 'center'},
});
