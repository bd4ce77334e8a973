import {observer} from 'mobx-react-lite';
import {StyleSheet, Text, View} from 'react-native';
import Categories from '../../stores/Categories';
import {addressExcerptOf, excerptOf, markMatches} from '../../utils/excerpt';
import {formatDate} from '../../utils/format';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';
import IconButton from '../header/icon_button';
import ItemPicture from './item_picture';

const ACTIONS = [{name: 'longpress', label: 'Details'}];

const REMARKS = {saved: 'Just saved', renamed: 'Renamed'};

/** When and where the item is filed, or why its row is out of order. */
function filingOf({title, categoryId, createdAt, displacement}) {
  const date = formatDate(createdAt);
  return [
    REMARKS[displacement] ?? (!title.startsWith(date) && date),
    Categories.shortName(categoryId),
  ]
    .filter(Boolean)
    .join(' · ');
}

export default observer(function ItemRow({item, search, onOpen, onInspect}) {
  const {divider, mark, text} = usePalette();
  const excerpt = excerptOf(item.note, search);
  const isOutOfPlace = Boolean(item.displacement);

  const marked = pieces =>
    pieces.length === 1
      ? pieces[0]
      : pieces.map((piece, index) =>
          index % 2 === 0 ? (
            piece
          ) : (
            <Text
              key={index}
              testID="match"
              style={{backgroundColor: mark, color: text}}>
              {piece}
            </Text>
          ),
        );

  return (
    <Tappable
      role={item.link ? 'link' : 'button'}
      testID="item-row"
      style={[styles.row, {borderColor: divider}]}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => onInspect(item)}
      onPress={() => onOpen(item)}
      onLongPress={() => onInspect(item)}>
      <ItemPicture item={item} />
      <View style={styles.words}>
        <Label size="title" numberOfLines={2} style={styles.title}>
          {marked(markMatches(item.title, search))}
        </Label>
        {item.link && (
          <Label
            size="small"
            tone="muted"
            numberOfLines={1}
            style={styles.fact}>
            {marked(addressExcerptOf(item.link, search))}
          </Label>
        )}
        {excerpt.some(Boolean) && (
          <Label numberOfLines={2} style={styles.excerpt}>
            {marked(excerpt)}
          </Label>
        )}
        <Label
          size="small"
          tone={isOutOfPlace ? 'text' : 'muted'}
          bold={isOutOfPlace}
          numberOfLines={2}
          style={styles.fact}>
          {filingOf(item)}
        </Label>
      </View>
      {item.link && (
        <IconButton
          icon="details"
          size={20}
          tone="muted"
          label="Details"
          testID="row-details"
          style={styles.details}
          onPress={() => onInspect(item)}
        />
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    // Nearly every row fits this. Equal rows spare the list a second layout.
    minHeight: 120,
    flexDirection: 'row',
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    // A long press opens the details, and must not select the words too.
    userSelect: 'none',
  },
  words: {flex: 1, gap: 2, marginLeft: SIZES.gutter},
  // Right-to-left text, too, stays beside its picture.
  title: {lineHeight: 22, textAlign: 'left'},
  excerpt: {lineHeight: 19, textAlign: 'left'},
  fact: {lineHeight: 17, textAlign: 'left'},
  details: {alignSelf: 'stretch', marginRight: -SIZES.gutter},
});
