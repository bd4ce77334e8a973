import {use, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Categories from '../../stores/Categories';
import Organiser from '../../stores/Organiser';
import {explain} from '../../utils/problem';
import {SIZES} from '../../utils/theme';
import TextField from '../forms/text_field';
import {
  SheetButtons,
  SheetContext,
  SheetFrame,
  SheetHeading,
  useSheet,
} from './sheet';
import {SheetScroll} from './sheet_scroll';

function headingFor(category, parentId) {
  if (category) {
    return {title: 'Rename category'};
  }
  return parentId
    ? {
        title: 'New sub-category',
        message: `In ${Categories.fullName(parentId)}`,
      }
    : {title: 'New category'};
}

/**
 * Fills a sheet, and asks for a name: for `category`, or else for a new one
 * under `parentId`. If `onSubmit(name)` rejects, it shows why.
 */
export function NameForm({category, parentId, onSubmit, onCancel}) {
  const [name, setName] = useState(category?.name ?? '');
  const [error, setError] = useState(null);
  const submit = () =>
    onSubmit(name).catch(problem => setError(explain(problem)));

  // Android shows no keyboard for a field whose window is not up yet.
  const input = useRef(null);
  const {isShown} = use(SheetContext);
  useEffect(() => {
    if (isShown) {
      input.current.focus();
    }
  }, [isShown]);

  function type(text) {
    setName(text);
    setError(null);
  }

  return (
    <>
      <SheetScroll>
        <SheetHeading {...headingFor(category, parentId)} />
        <View style={styles.field}>
          <TextField
            ref={input}
            label="Name"
            value={name}
            error={error}
            selectTextOnFocus={Boolean(category)}
            returnKeyType="done"
            submitBehavior="submit"
            testID="category-name"
            onChangeText={type}
            onSubmitEditing={submit}
          />
        </View>
      </SheetScroll>
      <SheetButtons
        action={{
          label: category ? 'Rename' : 'Create',
          testID: category ? 'category-rename' : 'category-create',
          onPress: submit,
        }}
        onCancel={onCancel}
      />
    </>
  );
}

/** Renames `category`, or else creates one under `parentId` and answers with it. */
export default function NameSheet({payload: {category, parentId}}) {
  const sheet = useSheet();
  const store = name =>
    category
      ? Organiser.rename(category.id, name)
      : Organiser.create(name, parentId);

  return (
    <SheetFrame {...sheet.frameProps}>
      <NameForm
        category={category}
        parentId={parentId}
        onSubmit={name => sheet.closeAfter(() => store(name))}
        onCancel={sheet.cancel}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: SIZES.gutter},
});
