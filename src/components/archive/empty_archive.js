import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import Archive from '../../stores/Archive';
import Categories from '../../stores/Categories';
import {countOf} from '../../utils/format';
import Button from '../controls/button';
import {FullNotice} from '../controls/notice';
import {restoreBackup} from '../settings/backup_actions';
import {ADD_BUTTON_ROOM, ADD_CHOICES} from './add_button';

/** What to say when the filters leave nothing, and the one button that helps. */
function describeMiss({query: {categoryId, type, search}, hidden_count}) {
  const place = categoryId ? Categories.fullName(categoryId) : 'your archive';
  if (hidden_count > 0) {
    return {
      message: `No ${type ?? 'item'} in ${place} has these words, but other items do.`,
      button: {
        label: `Show ${countOf(hidden_count, 'match', 'matches')}`,
        testID: 'search-everywhere',
        onPress: () => Archive.searchEverywhere(),
      },
    };
  }
  const named = Categories.namedBy(search);
  if (named.length > 0) {
    return {
      icon: 'category',
      title: countOf(named.length, 'category matches', 'categories match'),
      message: 'No item has these words.',
      button: {
        label: `Open ${Categories.shortName(named[0].id)}`,
        testID: 'open-category',
        onPress: () => Archive.showCategory(named[0].id),
      },
    };
  }
  return {
    message: search
      ? 'No item has these words. Try fewer, or shorter ones.'
      : `There are no ${type}s in ${place}.`,
    button: {
      label: 'Clear filters',
      testID: 'clear-filters',
      onPress: () => Archive.showCategory(null),
    },
  };
}

/** Says why the list has no rows, and offers the way on. */
export default observer(function EmptyArchive() {
  const {categoryId, search} = Archive.listing.query;
  const addButtons = ADD_CHOICES.map(({id, icon, label, start}, index) => (
    <Button
      key={id}
      kind={index === 0 ? 'primary' : 'plain'}
      icon={icon}
      label={label}
      testID={`empty-${id}`}
      onPress={start}
    />
  ));

  if (!Categories.has_items) {
    return (
      <FullNotice
        style={styles.clear}
        icon="archive"
        title="Nothing saved yet"
        message="Mark up a screenshot or keep a link. It all stays on this device.">
        {addButtons}
        <Button
          kind="plain"
          icon="restore"
          label="Restore a backup"
          testID="empty-restore"
          onPress={() => restoreBackup()}
        />
      </FullNotice>
    );
  }
  if (!search && Categories.find(categoryId)?.count === 0) {
    return (
      <FullNotice
        style={styles.clear}
        icon="category"
        title="This category is empty"
        message={`Nothing is saved in ${Categories.fullName(categoryId)}.`}>
        {addButtons}
      </FullNotice>
    );
  }
  const {button, ...words} = describeMiss(Archive.listing);
  return (
    <FullNotice
      style={styles.clear}
      icon="search"
      title="No matches"
      {...words}>
      <Button {...button} />
    </FullNotice>
  );
});

const styles = StyleSheet.create({clear: {paddingBottom: ADD_BUTTON_ROOM / 2}});
