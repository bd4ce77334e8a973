import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Categories from '../../stores/Categories';
import Editor from '../../stores/Editor';
import {countOf, listOf} from '../../utils/format';
import {quoted} from '../../utils/isolate';
import Button from '../controls/button';
import {ErrorText} from '../forms/field';
import {ask, pickCategory} from '../sheets/ask';

function askAboutDuplicates(duplicates) {
  const [{title}, ...others] = duplicates;
  const categoryIds = new Set(duplicates.map(({categoryId}) => categoryId));
  const subject =
    others.length > 0
      ? `${quoted(title)} and ${countOf(others.length, 'other link')} lead`
      : `${quoted(title)} leads`;
  return ask({
    title: `Already saved in ${listOf([...categoryIds].map(Categories.fullName))}`,
    message: `${subject} to the same page.`,
    choices: [
      {
        id: 'open',
        label: 'Open existing',
        kind: 'primary',
        testID: 'open-existing',
      },
      {id: 'save', label: 'Save anyway', testID: 'save-anyway'},
    ],
  });
}

/** Saves an edit, and deals with whatever stops that. `children` stand beside it. */
export default observer(function SaveButton({
  edit,
  save = edit.save,
  label = 'Save',
  busyLabel,
  children,
}) {
  const {draft} = edit;
  // It stays so while a saved edit's screen leaves.
  const isBusy = edit.is_saving || edit.outcome === 'saved';

  async function submit(options) {
    await save(options);
    if (draft.refusal?.field === 'category') {
      pickCategory({
        title: 'Category',
        onChoose: id => draft.change('category', id),
      });
    }
    const {duplicates} = draft;
    const answer =
      duplicates.length > 0 && (await askAboutDuplicates(duplicates));
    if (answer === 'save') {
      await submit({allowDuplicate: true});
    } else if (answer === 'open') {
      Editor.showDetails(duplicates[0]);
    }
  }

  return (
    <>
      <ErrorText message={draft.failure} />
      <View style={styles.row}>
        {children}
        <Button
          label={isBusy ? (busyLabel ?? 'Saving…') : label}
          busy={isBusy && !busyLabel}
          testID="save"
          style={styles.save}
          onPress={() => submit()}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  save: {flex: 1},
});
