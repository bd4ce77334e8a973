import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import Categories from '../../stores/Categories';
import Organiser from '../../stores/Organiser';
import NameForm from '../categories/name_form';
import CategoryOption from '../cells/category_option';
import MenuRow from '../cells/menu_row';
import SheetButtons from './sheet_buttons';
import SheetFrame from './sheet_frame';
import SheetHeading from './sheet_heading';
import {SheetList} from './sheet_scroll';
import useSheet from './use_sheet';

// Of the window's height. What is left shows the screen underneath.
const LIST_SHARE = 0.6;
const NO_CATEGORIES = 'There are no categories yet. Create your first one.';

export default observer(function CategoryPickerSheet({
  payload: {
    title,
    message,
    selectedId,
    noneLabel,
    refusalFor,
    onChoose,
    canCreate = true,
  },
}) {
  const sheet = useSheet();
  const {height} = useWindowDimensions();
  const [creation, setCreation] = useState(null);
  const choose = id => sheet.closeAfter(() => onChoose(id));
  const chooseNew = name =>
    sheet.closeAfter(async () => {
      const {id} = await Organiser.create(name, creation.parentId);
      await onChoose(id);
    });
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
    <SheetFrame {...sheet.frameProps}>
      {creation ? (
        <NameForm
          parentId={creation.parentId}
          onSubmit={chooseNew}
          onCancel={() => setCreation(null)}
        />
      ) : (
        <>
          <SheetHeading
            title={title}
            message={Categories.tree.length > 0 ? message : NO_CATEGORIES}
          />
          <SheetList
            data={Categories.tree}
            initialNumToRender={12}
            windowSize={5}
            style={{maxHeight: height * LIST_SHARE}}
            ListHeaderComponent={noneRow}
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
            onCancel={sheet.cancel}
          />
        </>
      )}
    </SheetFrame>
  );
});
