import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import Archive from '../../stores/Archive';
import Editor from '../../stores/Editor';
import ItemRow from '../cells/item_row';
import Button from '../controls/button';
import {FullNotice} from '../controls/notice';
import {openLink} from '../items/open_link';
import {ADD_BUTTON_ROOM} from './add_button';
import EmptyArchive from './empty_archive';
import {useListScrolling} from './use_list_scrolling';

// Every row drawn beyond the screen is measured again with each one recycled.
const DRAW_DISTANCE = 250;

const typeOf = item => item.type;

export default observer(function ItemList() {
  const navigation = useNavigation();
  const {listing, rows, problem} = Archive;
  const {search} = listing.query;
  const list = useListScrolling(listing.key, rows[0]?.id);
  // The list keeps its first visible row in place, but not into another listing.
  const keyOf = useCallback(({id}) => `${listing.key} ${id}`, [listing.key]);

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
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      drawDistance={DRAW_DISTANCE}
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
