import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import Archive from '../../stores/Archive';
import ItemRow from '../cells/item_row';
import Button from '../controls/button';
import FullNotice from '../frame/full_notice';
import {openLink} from '../items/open_link';
import {ADD_BUTTON_ROOM} from './add_button';
import EmptyArchive from './empty_archive';

const idOf = item => item.id;
const typeOf = item => item.type;

export default observer(function ItemList() {
  const navigation = useNavigation();
  const {listing, rows, problem} = Archive;

  const open = useCallback(
    item =>
      item.link
        ? openLink(item)
        : navigation.navigate('Viewer', {itemId: item.id}),
    [navigation],
  );
  const inspect = useCallback(
    item => navigation.navigate('Detail', {itemId: item.id}),
    [navigation],
  );
  const renderRow = useCallback(
    ({item}) => (
      <ItemRow
        item={item}
        isPinned={item.displacement === 'saved'}
        onOpen={open}
        onInspect={inspect}
      />
    ),
    [open, inspect],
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
      data={rows}
      renderItem={renderRow}
      keyExtractor={idOf}
      getItemType={typeOf}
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
