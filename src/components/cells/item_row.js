import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Archive from '../../stores/Archive';
import Categories from '../../stores/Categories';
import Selection from '../../stores/Selection';
import {addressExcerptOf, excerptOf, splitAtMatches} from '../../utils/excerpt';
import {formatDate} from '../../utils/format';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';
import IconButton from '../header/icon_button';
import CheckCircle from './check_circle';
import ItemPicture from './item_picture';
import MatchLabel from './match_label';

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
  const {divider} = usePalette();
  const excerpt = excerptOf(item.note, search);
  const isOutOfPlace = Boolean(item.displacement);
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
      style={[styles.row, {borderColor: divider}]}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => onInspect(item)}
      onLongPress={() => onInspect(item)}>
      <ItemPicture item={item} />
      <View style={styles.words}>
        <MatchLabel
          pieces={splitAtMatches(item.title, search)}
          size="title"
          numberOfLines={2}
          style={styles.title}
        />
        {item.link && (
          <MatchLabel
            pieces={addressExcerptOf(item.link, search)}
            size="small"
            tone="muted"
            numberOfLines={1}
            style={styles.fact}
          />
        )}
        {excerpt.some(Boolean) && (
          <MatchLabel
            pieces={excerpt}
            numberOfLines={2}
            style={styles.excerpt}
          />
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
      {is_selecting && <CheckCircle checked={isSelected} />}
      {item.link && !is_selecting && (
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
