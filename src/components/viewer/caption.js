import {observer} from 'mobx-react-lite';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Categories from '../../stores/Categories';
import {isolate} from '../../utils/isolate';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import IconButton from '../header/icon_button';

// An open note takes no more of the screen's height, and scrolls.
const NOTE_MAX_SHARE = 0.4;
// More than two lines hold, so that a long note is not laid out in vain.
const START_LENGTH = 400;

function NoteStart({note, onOpen}) {
  const start = note.slice(0, START_LENGTH).replace(/\s+/g, ' ').trim();
  return (
    <Tappable
      aria-expanded={false}
      testID="viewer-note"
      style={styles.start}
      onPress={onOpen}>
      <Label numberOfLines={2} inBar style={styles.text}>
        {start}
      </Label>
      <View style={styles.chevron}>
        <Icon name="expand" />
      </View>
    </Tappable>
  );
}

function WholeNote({note, onClose}) {
  const maxHeight = useWindowDimensions().height * NOTE_MAX_SHARE;
  return (
    <View style={styles.whole}>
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

/** What the item is, where it is filed, and why it was kept. */
export default observer(function Caption({viewing}) {
  const {item, is_note_open, toggleNote} = viewing;
  const {note} = item;
  return (
    <View>
      <Label
        bold
        role="heading"
        numberOfLines={is_note_open ? undefined : 2}
        inBar
        style={styles.title}>
        {isolate(item.title)}
      </Label>
      <View style={styles.path}>
        <Icon name="category" size={14} tone="muted" />
        <Label
          size="small"
          tone="muted"
          numberOfLines={is_note_open ? undefined : 1}
          ellipsizeMode="head"
          inBar
          testID="viewer-path"
          style={styles.text}>
          {Categories.fullName(item.categoryId)}
        </Label>
      </View>
      {note.trim() !== '' &&
        (is_note_open ? (
          <WholeNote note={note} onClose={toggleNote} />
        ) : (
          <NoteStart note={note} onOpen={toggleNote} />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  path: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 4,
  },
  start: {flexDirection: 'row'},
  whole: {flexDirection: 'row', alignItems: 'flex-start'},
  note: {lineHeight: 21},
  title: {paddingTop: 4},
  scrolled: {paddingVertical: 10},
  text: {flex: 1},
  chevron: {width: SIZES.target, alignItems: 'center'},
});
