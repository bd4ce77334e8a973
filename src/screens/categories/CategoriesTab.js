import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import CategoryList from '../../components/categories/category_list';
import {
  addCategory,
  showCategoryMenu,
} from '../../components/categories/category_menu';
import Button from '../../components/controls/button';
import {FullNotice} from '../../components/controls/notice';
import Page from '../../components/frame/page';
import IconButton from '../../components/header/icon_button';
import Archive from '../../stores/Archive';
import Categories from '../../stores/Categories';

export default observer(function CategoriesTab({navigation}) {
  const [placed, setPlaced] = useState(null);
  const onPlaced = id => setPlaced({id});
  const addRoot = () => addCategory(null, onPlaced);

  async function showItems(id) {
    await Archive.showCategory(id);
    navigation.navigate('Archive');
  }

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
        <CategoryList
          placed={placed}
          onOpen={showItems}
          onMenu={id => showCategoryMenu(id, onPlaced)}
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
