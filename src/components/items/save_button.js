import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import Categories from '../../stores/Categories';
import {countOf} from '../../utils/format';
import {quoted} from '../../utils/isolate';
import Button from '../controls/button';
import ProgressBar from '../controls/progress_bar';
import ErrorText from '../forms/error_text';
import {ask} from '../sheets/ask';

const listed = names =>
  [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');

function askAboutDuplicates(duplicates) {
  const [{title}, ...others] = duplicates;
  const categoryIds = new Set(duplicates.map(({categoryId}) => categoryId));
  const subject =
    others.length > 0
      ? `${quoted(title)} and ${countOf(others.length, 'other link')} lead`
      : `${quoted(title)} leads`;
  return ask({
    title: `Already saved in ${listed([...categoryIds].map(Categories.fullName))}`,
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

const partUnderWay = ({done, total}) =>
  `Saving part ${Math.min(done + 1, total)} of ${total}…`;

/**
 * Runs `save(options)` for a draft, and deals with whatever stops it.
 * `progress` is `{done, total}` of a long page's parts.
 */
export default observer(function SaveButton({
  draft,
  label = 'Save',
  progress,
  save,
  onSaved,
}) {
  const navigation = useNavigation();

  const busyLabel = progress ? partUnderWay(progress) : 'Saving…';

  async function submit(options) {
    if (await save(options)) {
      onSaved();
    } else if (draft.duplicates.length > 0) {
      const {duplicates} = draft;
      const answer = await askAboutDuplicates(duplicates);
      if (answer === 'save') {
        await submit({allowDuplicate: true});
      } else if (answer === 'open') {
        navigation.push('Detail', {itemId: duplicates[0].id});
      }
    }
  }

  return (
    <>
      <ErrorText message={draft.failure} />
      {progress && (
        <ProgressBar
          share={progress.done / progress.total}
          label="Parts saved"
        />
      )}
      <Button
        label={draft.is_saving ? busyLabel : label}
        busy={draft.is_saving && !progress}
        testID="save"
        onPress={() => submit()}
      />
    </>
  );
});
