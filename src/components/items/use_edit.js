import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {useState} from 'react';
import Editor from '../../stores/Editor';
import {confirmDiscard} from '../sheets/ask';

const warningFor = ({form}) =>
  ({
    image: 'This edit has not been saved.',
    link: 'This link has not been saved.',
    details: 'What you changed has not been saved.',
  })[form];

/**
 * A screen's edit. While that holds anything unsaved, Back only asks it to
 * close, and the screen goes once it has. In Crop, Back is Cancel. Call it from
 * an observer.
 */
export function useEdit() {
  const navigation = useNavigation();
  const {key, params} = useRoute();
  const [edit] = useState(() =>
    Editor.shown.find(({id}) => id === params.editId),
  );
  const {original, markup, has_changes, is_saving} = edit;
  const isHeld =
    Boolean(original || markup?.is_cropping) || has_changes || is_saving;

  usePreventRemove(isHeld, async ({data: {action}}) => {
    // The system's Back has no source.
    const isOwn = (action.source ?? key) === key;
    if (edit.state === 'closed') {
      navigation.dispatch(action);
    } else if (isOwn && markup?.is_cropping) {
      markup.cancelCrop();
    } else if (
      isOwn &&
      !edit.is_saving &&
      (!edit.would_lose_work || (await confirmDiscard(warningFor(edit))))
    ) {
      edit.cancel();
    }
  });
  return edit;
}
