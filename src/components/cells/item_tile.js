import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../utils/format';
import ItemCell, {Caption, FoundLine, MatchLabel, textsOf} from './item_cell';
import ItemPicture from './item_picture';

export const TILE_MARGIN = 3;
// With three lines of words, three rows of tiles fit a phone.
const PICTURE_RATIO = 1.25;
const LINE_HEIGHT = 16;

/** A tile has no room for the words before a match. */
const fromMatch = ([lead, ...rest]) => [lead.replace(/.*\s/, '…'), ...rest];

export default function ItemTile({item, search, onOpen, onInspect}) {
  const {heading, found, note, date} = textsOf(item, search);
  const line = {numberOfLines: 1, inBar: true, style: styles.line};
  return (
    <ItemCell
      item={item}
      style={styles.tile}
      tickStyle={styles.tick}
      onOpen={onOpen}
      onInspect={onInspect}>
      <ItemPicture image={item.image} ratio={PICTURE_RATIO} />
      <View style={styles.words}>
        <MatchLabel pieces={heading} size="small" bold {...line} />
        {found ? (
          <FoundLine
            pieces={fromMatch(found)}
            iconSize={12}
            size="tiny"
            {...line}
          />
        ) : (
          <MatchLabel pieces={note} size="tiny" {...line} />
        )}
        <Caption
          item={item}
          date={heading ? [formatDate(item.createdAt)] : date}
          size="tiny"
          {...line}
          numberOfLines={heading ? 1 : 2}
        />
      </View>
    </ItemCell>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'stretch', gap: 4, padding: TILE_MARGIN},
  // Equal tiles spare the list a second layout.
  words: {minHeight: 3 * LINE_HEIGHT, paddingHorizontal: 1},
  line: {lineHeight: LINE_HEIGHT, textAlign: 'left'},
  tick: {position: 'absolute', top: 9, right: 9},
});
