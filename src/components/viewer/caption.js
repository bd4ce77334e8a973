import {observer} from 'mobx-react-lite';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Categories from '../../stores/Categories';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import IconButton from '../header/icon_button';

// An open note leaves this share of the screen to the picture and the buttons.
const NOTE_MAX_SHARE = 0.5;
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
        <Label selectable>{note}</Label>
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

/** Where the item is filed, and why it was kept. */
export default observer(function Caption({viewing}) {
  const {item, is_note_open, toggleNote} = viewing;
  const {note} = item;
  return (
    <View>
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
  scrolled: {paddingVertical: 10},
  text: {flex: 1},
  chevron: {width: 44, alignItems: 'center'},
});
