import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import Archive from '../../stores/Archive';
import Categories from '../../stores/Categories';
import Button from '../controls/button';
import {FullNotice} from '../controls/notice';
import {restoreBackup} from '../settings/backup_actions';
import {ADD_BUTTON_ROOM} from './add_button';
import {ADD_CHOICES} from './add_choices';

function whyNoMatches({query: {categoryId, type, search}, hidden_count}) {
  const place = categoryId ? Categories.fullName(categoryId) : 'your archive';
  if (!search) {
    return `There are no ${type}s in ${place}.`;
  }
  return hidden_count > 0
    ? `No ${type ?? 'item'} in ${place} has these words, but other items do.`
    : 'No title, note or address has these words. Try fewer, or shorter ones.';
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
  return (
    <FullNotice
      style={styles.clear}
      icon="search"
      title="No matches"
      message={whyNoMatches(Archive.listing)}>
      <Button
        label="Clear filters"
        testID="clear-filters"
        onPress={() => Archive.clearFilters()}
      />
    </FullNotice>
  );
});

const styles = StyleSheet.create({clear: {paddingBottom: ADD_BUTTON_ROOM / 2}});
