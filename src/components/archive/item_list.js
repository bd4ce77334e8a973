import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import Archive from '../../stores/Archive';
import Editor from '../../stores/Editor';
import Reading from '../../stores/Reading';
import {SIZES} from '../../utils/theme';
import ItemRow from '../cells/item_row';
import ItemTile, {TILE_MARGIN} from '../cells/item_tile';
import Button from '../controls/button';
import {FullNotice} from '../controls/notice';
import {attemptOpening} from '../sheets/ask';
import {ADD_BUTTON_ROOM} from './add_button';
import EmptyArchive from './empty_archive';

// Every row drawn beyond the screen is measured again with each one recycled.
const DRAW_DISTANCE = 250;
const LEAST_COLUMNS = 3;
// On a wider screen, the grid has a column for each of these.
const COLUMN_WIDTH = 130;

const centre = (list, index) =>
  list.scrollToIndex({index, viewPosition: 0.5, animated: false});

function isInView(list, index) {
  const {y, height} = list.getLayout(index);
  const top = y - list.getAbsoluteLastScrollOffset();
  return top >= 0 && top + height <= list.getWindowSize().height;
}

/**
 * The ref of Archive's list. It goes to the top for a new listing and for its
 * tab, and to the item that was saved or viewed last.
 */
function useListScrolling(listingKey, firstId) {
  const navigation = useNavigation();
  const list = useRef(null);
  const shownKey = useRef(listingKey);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          list.current?.scrollToIndex({index: 0, animated: true});
        }
      }),
    [navigation],
  );

  // Also under another screen, so that going back never shows the old place.
  useEffect(() => {
    list.current?.scrollToTop({animated: false});
  }, [listingKey]);

  // The list keeps its rows in place, which would hide those that arrive above.
  const isAtTop = !(list.current?.getAbsoluteLastScrollOffset() > 0);
  const stayAtTop = useEffectEvent(
    () => isAtTop && list.current?.scrollToTop({animated: false}),
  );
  useEffect(() => {
    stayAtTop();
  }, [firstId]);

  useFocusEffect(
    useCallback(() => {
      const index = Archive.listing.takeSeenIndex();
      // The list may not have heard yet that it went to the top.
      const isNew = shownKey.current !== listingKey;
      shownKey.current = listingKey;
      if (
        list.current &&
        (isNew ? index > 0 : index >= 0 && !isInView(list.current, index))
      ) {
        centre(list.current, index);
      }
    }, [listingKey]),
  );

  return list;
}

// Rows of one type are mostly as tall, which spares the list a second layout.
const typeOf = ({type, link, note}) => (link && note ? 'noted link' : type);

export default observer(function ItemList() {
  const navigation = useNavigation();
  const {listing, rows, problem} = Archive;
  const {search, type} = listing.query;
  const isGrid = type === 'image';
  const [columns, setColumns] = useState(LEAST_COLUMNS);
  const fitColumns = ({nativeEvent: {layout}}) =>
    setColumns(
      Math.max(LEAST_COLUMNS, Math.floor(layout.width / COLUMN_WIDTH)),
    );
  const list = useListScrolling(listing.key, rows[0]?.id);
  // The list keeps its first visible row in place, but not into another listing.
  const keyOf = useCallback(({id}) => `${listing.key} ${id}`, [listing.key]);

  const open = useCallback(
    item =>
      item.link
        ? attemptOpening(Archive.openLink(item))
        : navigation.navigate('Viewer', {itemId: item.id}),
    [navigation],
  );
  const renderCell = useCallback(
    ({item}) => {
      const Cell = isGrid ? ItemTile : ItemRow;
      return (
        <Cell
          item={item}
          search={search}
          onOpen={open}
          onInspect={Editor.showDetails}
        />
      );
    },
    [isGrid, search, open],
  );

  if (problem) {
    return (
      <FullNotice
        icon="warning"
        title="The archive could not be read"
        message={problem}>
        <Button label="Try again" onPress={() => Archive.refresh()} />
      </FullNotice>
    );
  }
  if (rows.length === 0) {
    return <EmptyArchive />;
  }
  return (
    <FlashList
      // Rows' measurements are of no use for tiles.
      key={isGrid}
      ref={list}
      data={rows}
      numColumns={isGrid ? columns : 1}
      renderItem={renderCell}
      keyExtractor={keyOf}
      getItemType={typeOf}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      testID="item-list"
      contentContainerStyle={isGrid ? styles.grid : styles.rows}
      onLayout={fitColumns}
      onScroll={Reading.noteScroll}
      onEndReached={Archive.readNextPage}
      onEndReachedThreshold={3}
    />
  );
});

const styles = StyleSheet.create({
  rows: {paddingBottom: ADD_BUTTON_ROOM},
  grid: {
    paddingTop: TILE_MARGIN,
    paddingHorizontal: SIZES.gutter - TILE_MARGIN,
    paddingBottom: ADD_BUTTON_ROOM,
  },
});
