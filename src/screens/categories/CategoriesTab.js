import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {
  addCategory,
  showCategoryMenu,
} from '../../components/categories/category_menu';
import CategoryRow from '../../components/cells/category_row';
import Button from '../../components/controls/button';
import FullNotice from '../../components/frame/full_notice';
import Page from '../../components/frame/page';
import IconButton from '../../components/header/icon_button';
import Categories from '../../stores/Categories';

// Rows that move would drag the scroll position along with them.
const FIXED_OFFSET = {disabled: true};

const addRoot = () => addCategory(null);
const idOf = category => category.id;
const renderRow = ({item}) => (
  <CategoryRow category={item} onPress={() => showCategoryMenu(item)} />
);

export default observer(function CategoriesTab() {
  return (
    <Page
      title="Categories"
      right={
        <IconButton
          icon="add"
          label="New category"
          testID="categories-add"
          onPress={addRoot}
        />
      }>
      {Categories.tree.length > 0 ? (
        <FlashList
          data={Categories.tree}
          renderItem={renderRow}
          keyExtractor={idOf}
          maintainVisibleContentPosition={FIXED_OFFSET}
        />
      ) : (
        <FullNotice
          icon="categories"
          title="Create your first category"
          message="Every image and link is kept in one. They nest up to three levels deep.">
          <Button
            icon="add"
            label="New category"
            testID="empty-add-category"
            onPress={addRoot}
          />
        </FullNotice>
      )}
    </Page>
  );
});
