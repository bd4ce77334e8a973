import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Categories from '../../stores/Categories';
import Organiser from '../../stores/Organiser';
import {explain} from '../../utils/problem';
import {SIZES} from '../../utils/theme';
import TextField from '../forms/text_field';
import SheetButtons from '../sheets/sheet_buttons';
import SheetHeading from '../sheets/sheet_heading';
import {SheetScroll} from '../sheets/sheet_scroll';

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

/** Renames `category`, or else creates one under `parentId`. It fills a sheet. */
export default function NameForm({category, parentId, onDone, onCancel}) {
  const [name, setName] = useState(category?.name ?? '');
  const [error, setError] = useState(null);
  // Stays set after a success, while the sheet slides away.
  const isSubmitted = useRef(false);

  async function submit() {
    if (isSubmitted.current) {
      return;
    }
    isSubmitted.current = true;
    try {
      onDone(
        await (category
          ? Organiser.rename(category.id, name)
          : Organiser.create(name, parentId)),
      );
    } catch (problem) {
      setError(explain(problem));
      isSubmitted.current = false;
    }
  }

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
            label="Name"
            value={name}
            error={error}
            autoFocus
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

const styles = StyleSheet.create({
  field: {paddingHorizontal: SIZES.gutter},
});
