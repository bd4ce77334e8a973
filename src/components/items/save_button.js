import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import Categories from '../../stores/Categories';
import Button from '../controls/button';
import ErrorText from '../forms/error_text';
import {ask} from '../sheets/ask';

const askAboutDuplicate = ({categoryId, title}) =>
  ask({
    title: `Already saved in ${Categories.fullName(categoryId)}`,
    message: `“${title}” has the same address.`,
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

/** Runs `save(options)` for a draft, and deals with whatever stops it. */
export default observer(function SaveButton({draft, save, onSaved}) {
  const navigation = useNavigation();

  async function submit(options) {
    if (await save(options)) {
      onSaved();
    } else if (draft.duplicate) {
      const existing = draft.duplicate;
      const answer = await askAboutDuplicate(existing);
      if (answer === 'save') {
        await submit({allowDuplicate: true});
      } else if (answer === 'open') {
        navigation.push('Detail', {itemId: existing.id});
      }
    }
  }

  return (
    <>
      <ErrorText message={draft.failure} />
      <Button
        label={draft.is_saving ? 'Saving…' : 'Save'}
        busy={draft.is_saving}
        testID="save"
        onPress={() => submit()}
      />
    </>
  );
});
