import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useSheetRef} from 'react-native-actions-sheet';
import Categories from '../../stores/Categories';
import NameForm from '../categories/name_form';
import CategoryOption from '../cells/category_option';
import MenuRow from '../cells/menu_row';
import SheetButtons from './sheet_buttons';
import SheetFrame from './sheet_frame';
import SheetHeading from './sheet_heading';
import {SheetList} from './sheet_scroll';

const NO_CATEGORIES = 'There are no categories yet. Create your first one.';

export default observer(function CategoryPickerSheet({payload}) {
  const {title, message, selectedId, noneLabel, refusalFor} = payload;
  const {canCreate = true} = payload;
  const sheet = useSheetRef();
  const [creation, setCreation] = useState(null);
  const choose = id => {
    payload.onChoose?.(id);
    sheet.current.hide({id});
  };
  const createUnder = parentId => setCreation({parentId});

  const noneRow = noneLabel && (
    <MenuRow
      icon="categories"
      label={noneLabel}
      hint={refusalFor?.(null)}
      disabled={Boolean(refusalFor?.(null))}
      selected={selectedId === null}
      testID="category-none"
      onPress={() => choose(null)}
    />
  );

  return (
    <SheetFrame>
      {creation ? (
        <NameForm
          parentId={creation.parentId}
          onDone={({id}) => choose(id)}
          onCancel={() => setCreation(null)}
        />
      ) : (
        <>
          <SheetList
            data={Categories.tree}
            initialNumToRender={16}
            ListHeaderComponent={
              <>
                <SheetHeading
                  title={title}
                  message={Categories.tree.length > 0 ? message : NO_CATEGORIES}
                />
                {noneRow}
              </>
            }
            renderItem={({item}) => (
              <CategoryOption
                category={item}
                selected={item.id === selectedId}
                refusal={refusalFor?.(item.id)}
                onChoose={choose}
                onAddChild={canCreate ? createUnder : undefined}
              />
            )}
          />
          <SheetButtons
            action={
              canCreate && {
                icon: 'add',
                label: 'New category',
                testID: 'category-new',
                onPress: () => createUnder(null),
              }
            }
            onCancel={() => sheet.current.hide()}
          />
        </>
      )}
    </SheetFrame>
  );
});
