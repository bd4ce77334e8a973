import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {clamp} from '../../canvas/geometry/rect';
import Archive from '../../stores/Archive';
import Categories from '../../stores/Categories';
import {addressExcerptOf} from '../../utils/excerpt';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import usePalette from '../controls/use_palette';
import IconButton from '../header/icon_button';
import ItemCell, {Caption, FoundLine, MatchLabel, textsOf} from './item_cell';
import ItemPicture from './item_picture';

const PICTURE = {width: 96, leastHeight: 48, height: 104};
const PADDING = 8;

/** The picture's place has the image's own shape, as far as the row allows. */
const ratioOf = ({width, height}) =>
  clamp(
    height / width,
    PICTURE.leastHeight / PICTURE.width,
    PICTURE.height / PICTURE.width,
  );

export default observer(function ItemRow({item, search, onOpen, onInspect}) {
  const {divider, input} = usePalette();
  const {image, link} = item;
  const {heading, found, note, date} = textsOf(item, search);
  // A link's row keeps to four lines, unless a search has matches to show.
  const isBrief = link && note && !search;

  return (
    <ItemCell
      item={item}
      style={[styles.row, image && styles.tall, {borderColor: divider}]}
      tickStyle={styles.tick}
      onOpen={onOpen}
      onInspect={onInspect}>
      {image ? (
        <ItemPicture
          image={image}
          ratio={ratioOf(image)}
          style={styles.picture}
        />
      ) : (
        <View style={[styles.picture, styles.link, {backgroundColor: input}]}>
          <Icon name="link" tone="accent" />
        </View>
      )}
      <View style={styles.words}>
        <MatchLabel
          pieces={heading}
          size="row"
          bold
          numberOfLines={isBrief ? 1 : 2}
          style={styles.line}
        />
        <MatchLabel
          pieces={link && addressExcerptOf(link, search)}
          size="small"
          tone="muted"
          numberOfLines={1}
          style={styles.smallLine}
        />
        <FoundLine pieces={found} iconSize={15} style={styles.line} />
        <MatchLabel
          pieces={note}
          numberOfLines={isBrief || found ? 1 : 2}
          style={styles.line}
        />
        <Caption
          item={item}
          date={date}
          place={Categories.shortName(item.categoryId)}
          size="small"
          style={styles.smallLine}
        />
      </View>
      {link && !Archive.is_selecting && (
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
    </ItemCell>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: SIZES.gutter,
    paddingVertical: PADDING,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  // Nearly every image's row fits this. Equal rows spare the list a second layout.
  tall: {minHeight: PICTURE.height + 2 * PADDING + 1},
  picture: {width: PICTURE.width},
  link: {
    height: PICTURE.leastHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
  words: {flex: 1, gap: 1, marginLeft: SIZES.gutter},
  // Right-to-left text, too, stays beside its picture.
  line: {lineHeight: 20, textAlign: 'left'},
  smallLine: {lineHeight: 17, textAlign: 'left'},
  details: {alignSelf: 'stretch', marginRight: -SIZES.gutter},
  // It takes as much of a row as the Details button, so no words move.
  tick: {marginLeft: 8},
});
