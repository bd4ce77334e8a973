import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import AddButton from '../../components/archive/add_button';
import ArchivePage from '../../components/archive/archive_page';
import CategoryBar from '../../components/archive/category_bar';
import FilterBar from '../../components/archive/filter_bar';
import ItemList from '../../components/archive/item_list';
import ListRemark, {UnreadLine} from '../../components/archive/list_remark';
import SelectionBar from '../../components/archive/selection_bar';
import ResumeOffer from '../../components/editor/resume_offer';
import Archive from '../../stores/Archive';

export default observer(function ArchiveTab() {
  return (
    <ArchivePage
      bars={
        <View style={styles.bars}>
          <FilterBar style={styles.bar} />
          <CategoryBar style={styles.bar} />
        </View>
      }>
      <ResumeOffer />
      <UnreadLine />
      <View style={styles.list}>
        <ItemList />
        <ListRemark />
        {!Archive.is_selecting && <AddButton />}
      </View>
      {Archive.is_selecting && <SelectionBar />}
    </ArchivePage>
  );
});

const styles = StyleSheet.create({
  // Side by side where both fit, as in landscape.
  bars: {flexDirection: 'row', flexWrap: 'wrap', paddingBottom: 4},
  bar: {flexGrow: 1, flexShrink: 1, flexBasis: 350},
  list: {flex: 1},
});
