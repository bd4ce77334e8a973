import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useCallback, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Archive from '../../stores/Archive';
import Editor from '../../stores/Editor';
import ItemRow from '../cells/item_row';
import Button from '../controls/button';
import FullNotice from '../frame/full_notice';
import {openLink} from '../items/open_link';
import {ADD_BUTTON_ROOM} from './add_button';
import EmptyArchive from './empty_archive';

// Every row drawn beyond the screen is measured again with each one recycled.
const DRAW_DISTANCE = 250;

const idOf = item => item.id;
const typeOf = item => item.type;

/** Centres a row, unless all of it is in view already. */
function bringIntoView(list, index) {
  const {y, height} = list.getLayout(index);
  const top = y - list.getAbsoluteLastScrollOffset();
  if (top < 0 || top + height > list.getWindowSize().height) {
    list.scrollToIndex({index, viewPosition: 0.5, animated: false});
  }
}

/** The list's ref. It scrolls to the top for its tab, and to the image last seen. */
function useScrolling(navigation) {
  const list = useRef(null);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          list.current?.scrollToIndex({index: 0, animated: true});
        }
      }),
    [navigation],
  );

  useFocusEffect(
    useCallback(() => {
      const index = Archive.listing.takeSeenIndex();
      if (index >= 0 && list.current) {
        bringIntoView(list.current, index);
      }
    }, []),
  );

  return list;
}

export default observer(function ItemList() {
  const navigation = useNavigation();
  const list = useScrolling(navigation);
  const {listing, rows, problem} = Archive;
  const {search} = listing.query;

  const open = useCallback(
    item =>
      item.link
        ? openLink(item)
        : navigation.navigate('Viewer', {itemId: item.id}),
    [navigation],
  );
  const renderRow = useCallback(
    ({item}) => (
      <ItemRow
        item={item}
        search={search}
        onOpen={open}
        onInspect={Editor.showDetails}
      />
    ),
    [search, open],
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
      key={listing.key}
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={idOf}
      getItemType={typeOf}
      drawDistance={DRAW_DISTANCE}
      initialScrollIndex={listing.opening_index}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      testID="item-list"
      contentContainerStyle={styles.content}
      onEndReached={Archive.readNextPage}
      onEndReachedThreshold={3}
    />
  );
});

const styles = StyleSheet.create({content: {paddingBottom: ADD_BUTTON_ROOM}});
