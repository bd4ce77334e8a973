// Why the image was kept: the note's start, or after a tap all of it.
import {observer} from 'mobx-react-lite';
import {ScrollView, StyleSheet, Text, useWindowDimensions} from 'react-native';
import Editor from '../../stores/Editor';
import {findAddresses} from '../../utils/addresses';
import {excerptOf} from '../../utils/excerpt';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Label from '../controls/label';
import {takeTap} from '../controls/tap_shield';
import Tappable from '../controls/tappable';
import {attemptOpening} from '../sheets/ask';

// An open note takes no more of the screen's height, and scrolls.
const NOTE_MAX_SHARE = 0.4;
// Larger text has room for one line only.
const TWO_LINE_TEXT_SCALE = 1.2;

function buttonOf({item, is_note_open, toggleNote}) {
  const [start] = excerptOf(item.note, '');
  if (is_note_open) {
    return {
      icon: 'collapse',
      label: 'Close note',
      'aria-expanded': true,
      testID: 'viewer-note-close',
      onPress: toggleNote,
    };
  }
  return start
    ? {
        icon: 'expand',
        label: start,
        tone: 'text',
        'aria-expanded': false,
        testID: 'viewer-note',
        onPress: toggleNote,
      }
    : {
        icon: 'add',
        label: 'Add a note',
        testID: 'viewer-add-note',
        onPress: () => Editor.showDetails(item, 'note'),
      };
}

/** Opens the note, closes it, or starts one. */
export const NoteButton = observer(function NoteButton({viewing}) {
  const {fontScale} = useWindowDimensions();
  const {icon, label, tone = 'muted', ...button} = buttonOf(viewing);
  return (
    <Tappable style={styles.button} {...button}>
      <Icon name={icon} size={18} tone="muted" />
      <Label
        size="small"
        tone={tone}
        numberOfLines={fontScale > TWO_LINE_TEXT_SCALE ? 1 : 2}
        inBar
        style={styles.start}>
        {label}
      </Label>
    </Tappable>
  );
});

/** `note` as text, with each address in it as a link. */
function withLinks(note, open) {
  const addresses = findAddresses(note);
  return [
    note.slice(0, addresses[0]?.start),
    ...addresses.flatMap(({start, end, url}, index) => [
      <Text
        key={start}
        role="link"
        style={styles.link}
        onPress={event => takeTap(event, () => attemptOpening(open(url)))}>
        {note.slice(start, end)}
      </Text>,
      note.slice(end, addresses[index + 1]?.start),
    ]),
  ];
}

export function WholeNote({note, onOpenAddress}) {
  const maxHeight = useWindowDimensions().height * NOTE_MAX_SHARE;
  return (
    <ScrollView
      testID="viewer-note"
      indicatorStyle="white"
      style={{maxHeight}}
      contentContainerStyle={styles.whole}>
      <Label selectable style={styles.note}>
        {withLinks(note, onOpenAddress)}
      </Label>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    height: SIZES.target,
    flexDirection: 'row',
    gap: 6,
    paddingLeft: SIZES.gutter,
  },
  start: {flex: 1, textAlign: 'left'},
  whole: {paddingHorizontal: SIZES.gutter, paddingTop: SIZES.gutter},
  note: {lineHeight: 22},
  link: {textDecorationLine: 'underline'},
});
