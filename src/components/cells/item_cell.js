// What a row and a tile share: their taps, their tick and their words.
import {observer} from 'mobx-react-lite';
import {StyleSheet, Text, View} from 'react-native';
import Archive from '../../stores/Archive';
import Selection from '../../stores/Selection';
import Settings from '../../stores/Settings';
import {excerptOf, splitAtMatches} from '../../utils/excerpt';
import {formatDate, isMoment} from '../../utils/format';
import {headlineOf, matchedLineOf} from '../../utils/picture_words';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';

const ACTIONS = [{name: 'longpress', label: 'Details'}];

const REMARKS = {saved: 'Just saved', renamed: 'Renamed'};

/**
 * A cell's `heading`, `note`, `date` and the line `found` in its picture, each as
 * pieces for a `MatchLabel`, or null. A title that is only a date stands as the
 * date, under the picture's headline unless the list is in order of title.
 */
export function textsOf(item, search) {
  const title = splitAtMatches(item.title, search);
  const note = excerptOf(item.note, search);
  const isUntitled = isMoment(item.title);
  const headline = Settings.sort !== 'title' && headlineOf(item);
  const found = matchedLineOf(item, search);
  const isInHeadline = headline && found && headline.includes(found.join(''));
  const heading = headline ? splitAtMatches(headline, search) : null;
  return {
    heading: isUntitled ? heading : title,
    found: isInHeadline ? null : found,
    note: note.some(Boolean) ? note : null,
    date: isUntitled ? title : [formatDate(item.createdAt)],
  };
}

function Match({children}) {
  const {match, text} = usePalette();
  return (
    <Text testID="match" style={{backgroundColor: match, color: text}}>
      {children}
    </Text>
  );
}

const marked = pieces =>
  pieces.length === 1
    ? pieces[0]
    : pieces.map((piece, index) =>
        index % 2 === 0 ? piece : <Match key={index}>{piece}</Match>,
      );

/** A label of `pieces`, of which every second one matched a search. */
export const MatchLabel = ({pieces, ...props}) =>
  pieces && <Label {...props}>{marked(pieces)}</Label>;

/** The line of a picture that matched, after a sign that says where it is from. */
export const FoundLine = ({pieces, iconSize, style, ...props}) =>
  pieces && (
    <View testID="found-line" style={styles.found}>
      <Icon name="words" size={iconSize} tone="muted" />
      <MatchLabel
        {...props}
        pieces={pieces}
        numberOfLines={1}
        style={[style, styles.rest]}
      />
    </View>
  );

/** The date, after the reason if the item stands out of order, and before `place`. */
export function Caption({item, date, place, size, ...props}) {
  return (
    <Label size={size} tone="muted" numberOfLines={2} {...props}>
      {item.displacement && (
        <Label size={size} bold>{`${REMARKS[item.displacement]} · `}</Label>
      )}
      {/* A text of its own, since it may be the item’s title. */}
      <Text>{marked(date)}</Text>
      {place && ` · ${place}`}
    </Label>
  );
}

function Tick({isChecked, style}) {
  const {accent, muted, background} = usePalette();
  const colors = isChecked
    ? {borderColor: accent, backgroundColor: accent}
    : {borderColor: muted, backgroundColor: background};
  return (
    <View style={[styles.tick, colors, style]}>
      {isChecked && <Icon name="check" size={16} tone="on_accent" />}
    </View>
  );
}

/** A tap opens its item, or in Select ticks it. A long press inspects it. */
export default observer(function ItemCell({
  item,
  style,
  tickStyle,
  children,
  onOpen,
  onInspect,
}) {
  const {is_selecting} = Archive;
  const isSelected = is_selecting && Selection.ids.has(item.id);
  const tap = is_selecting
    ? {
        role: 'checkbox',
        'aria-checked': isSelected,
        canRepeat: true,
        onPress: () => Selection.toggle(item),
      }
    : {role: item.link ? 'link' : 'button', onPress: () => onOpen(item)};

  return (
    <Tappable
      {...tap}
      testID="item-row"
      style={[styles.cell, style]}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => onInspect(item)}
      onLongPress={() => onInspect(item)}>
      {children}
      {is_selecting && <Tick isChecked={isSelected} style={tickStyle} />}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  // A long press must not select the words too.
  cell: {userSelect: 'none'},
  found: {flexDirection: 'row', alignItems: 'center', gap: 4},
  rest: {flex: 1},
  tick: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 12,
  },
});
