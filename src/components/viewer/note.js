import {observer} from 'mobx-react-lite';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import IconButton from '../header/icon_button';
import {NOTE_HEIGHT} from './bar_sizes';

// An open note takes no more of the screen's height, and scrolls.
const NOTE_MAX_SHARE = 0.4;
// More than two lines hold, so that a long note is not laid out in vain.
const START_LENGTH = 400;
// Larger text has room for one line only.
const TWO_LINE_TEXT_SCALE = 1.3;

function NoteStart({note, onOpen, style}) {
  const {fontScale} = useWindowDimensions();
  const start = note.trim().slice(0, START_LENGTH).replace(/\s+/g, ' ');
  return (
    <Tappable
      aria-expanded={false}
      testID="viewer-note"
      style={[styles.start, style]}
      onPress={onOpen}>
      <Label
        size="small"
        numberOfLines={fontScale > TWO_LINE_TEXT_SCALE ? 1 : 2}
        inBar
        style={styles.text}>
        {start}
      </Label>
      <View style={styles.chevron}>
        <Icon name="expand" />
      </View>
    </Tappable>
  );
}

function WholeNote({note, onClose, style}) {
  const maxHeight = useWindowDimensions().height * NOTE_MAX_SHARE;
  return (
    <View style={[styles.whole, style]}>
      <ScrollView
        testID="viewer-note"
        indicatorStyle="white"
        style={[styles.text, {maxHeight}]}
        contentContainerStyle={styles.scrolled}>
        <Label selectable style={styles.note}>
          {note}
        </Label>
      </ScrollView>
      <IconButton
        icon="collapse"
        label="Close note"
        aria-expanded
        testID="viewer-note-close"
        onPress={onClose}
      />
    </View>
  );
}

/** Why the image was kept: the note's start, or after a tap all of it. */
export default observer(function Note({viewing, style}) {
  const {item, is_note_open, toggleNote} = viewing;
  return is_note_open ? (
    <WholeNote note={item.note} style={style} onClose={toggleNote} />
  ) : (
    <NoteStart note={item.note} style={style} onOpen={toggleNote} />
  );
});

const styles = StyleSheet.create({
  start: {flexDirection: 'row', height: NOTE_HEIGHT},
  whole: {flexDirection: 'row', alignItems: 'flex-start'},
  note: {lineHeight: 21},
  scrolled: {paddingVertical: 10},
  text: {flex: 1, marginLeft: SIZES.gutter},
  chevron: {width: SIZES.target, alignItems: 'center'},
});
