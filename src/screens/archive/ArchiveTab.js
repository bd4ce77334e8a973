import {StyleSheet, View} from 'react-native';
import AddButton from '../../components/archive/add_button';
import Breadcrumb from '../../components/archive/breadcrumb';
import CategoryChips from '../../components/archive/category_chips';
import FilterBar from '../../components/archive/filter_bar';
import HiddenMatches from '../../components/archive/hidden_matches';
import ItemList from '../../components/archive/item_list';
import SortButton from '../../components/archive/sort_button';
import usePalette from '../../components/controls/use_palette';
import ResumeOffer from '../../components/editor/resume_offer';
import Page from '../../components/frame/page';

export default function ArchiveTab() {
  const {divider} = usePalette();
  return (
    <Page title="Archive" right={<SortButton />}>
      <ResumeOffer />
      <View style={[styles.filters, {borderColor: divider}]}>
        <FilterBar />
        <Breadcrumb />
        <CategoryChips />
      </View>
      <HiddenMatches />
      <View style={styles.list}>
        <ItemList />
        <AddButton />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: {borderBottomWidth: StyleSheet.hairlineWidth},
  list: {flex: 1},
});
