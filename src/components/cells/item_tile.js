import {StyleSheet, View} from 'react-native';
import ItemCell, {Caption, MatchLabel, wordsOf} from './item_cell';
import ItemPicture from './item_picture';

export const TILE_MARGIN = 3;
// With three lines of words, three rows of tiles fit a phone.
const PICTURE_RATIO = 1.25;
const LINE_HEIGHT = 16;

export default function ItemTile({item, search, onOpen, onInspect}) {
  const {heading, note, date} = wordsOf(item, search);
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
        <MatchLabel pieces={note} size="tiny" {...line} />
        <Caption
          item={item}
          date={date}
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
