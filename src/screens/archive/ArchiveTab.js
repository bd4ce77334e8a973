import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import AddButton from '../../components/archive/add_button';
import Announcement from '../../components/archive/announcement';
import ArchivePage from '../../components/archive/archive_page';
import Breadcrumb from '../../components/archive/breadcrumb';
import CategoryChips from '../../components/archive/category_chips';
import FilterBar from '../../components/archive/filter_bar';
import HiddenMatches from '../../components/archive/hidden_matches';
import ItemList from '../../components/archive/item_list';
import SelectionBar from '../../components/archive/selection_bar';
import usePalette from '../../components/controls/use_palette';
import ResumeOffer from '../../components/editor/resume_offer';
import Archive from '../../stores/Archive';

export default observer(function ArchiveTab() {
  const {divider} = usePalette();
  return (
    <ArchivePage>
      <ResumeOffer />
      <View style={[styles.filters, {borderColor: divider}]}>
        <FilterBar />
        <Breadcrumb />
        <CategoryChips />
      </View>
      <HiddenMatches />
      <View style={styles.list}>
        <ItemList />
        <Announcement />
        {!Archive.is_selecting && <AddButton />}
      </View>
      {Archive.is_selecting && <SelectionBar />}
    </ArchivePage>
  );
});

const styles = StyleSheet.create({
  filters: {borderBottomWidth: StyleSheet.hairlineWidth},
  list: {flex: 1},
});
