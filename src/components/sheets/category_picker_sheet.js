import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Categories from '../../stores/Categories';
import Organiser from '../../stores/Organiser';
import {nestingRefusal} from '../../utils/category_tree';
import {quoted} from '../../utils/isolate';
import {SIZES} from '../../utils/theme';
import CategoryOptions from '../categories/category_options';
import {NameForm} from './name_sheet';
import {ErrorText} from '../forms/field';
import {SheetButtons, SheetFrame, SheetHeading, useSheet} from './sheet';
import {SheetScroll} from './sheet_scroll';

// Of the window's height. A longer heading scrolls, and leaves the list its room.
const HEADING_SHARE = 0.3;

const NO_CATEGORIES = 'There are no categories yet. Create your first one.';

export default observer(function CategoryPickerSheet({
  payload: {title, message, onChoose, canCreate = true, ...options},
}) {
  const sheet = useSheet();
  const {height} = useWindowDimensions();
  const [creation, setCreation] = useState(null);
  const [refusal, setRefusal] = useState(null);

  const chooseNew = name =>
    sheet.closeAfter(async () => {
      const {id} = await Organiser.create(name, creation.parentId);
      await onChoose(id);
    });

  function createUnder(parent) {
    const parentId = parent?.id ?? null;
    const reason = nestingRefusal(Categories.tree, parentId);
    setRefusal(
      reason && `${quoted(parent.name)} cannot have a sub-category. ${reason}`,
    );
    setCreation(reason ? null : {parentId});
  }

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
          <SheetScroll
            style={[styles.heading, {maxHeight: height * HEADING_SHARE}]}>
            <SheetHeading
              title={title}
              message={Categories.tree.length > 0 ? message : NO_CATEGORIES}
            />
          </SheetScroll>
          <CategoryOptions
            {...options}
            onChoose={id => sheet.closeAfter(() => onChoose(id))}
            onAddChild={canCreate ? createUnder : undefined}
          />
          <ErrorText message={refusal} style={styles.refusal} />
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

const styles = StyleSheet.create({
  heading: {flexShrink: 0},
  refusal: {paddingHorizontal: SIZES.gutter, paddingTop: 8},
});
