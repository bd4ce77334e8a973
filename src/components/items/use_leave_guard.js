import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {confirmDiscard} from '../sheets/confirm_discard';

const WARNING = 'What you typed has not been saved.';

/**
 * Holds the screen while `draft` is being saved, and asks before its changes
 * are lost. `isKept()` says that they would not be. Call it from an observer.
 */
export function useLeaveGuard(draft, isKept = () => false) {
  const navigation = useNavigation();
  const route = useRoute();
  const wouldLose = () => draft.has_changes && !isKept();

  // The draft is read again here: a save leaves before the next render.
  usePreventRemove(draft.is_saving || wouldLose(), async ({data}) => {
    if (draft.is_saving) {
      return;
    }
    if (wouldLose() && !navigation.isFocused()) {
      // A screen above is closing the whole stack. It may close down to here.
      const {index, routes} = navigation.getState();
      navigation.pop(index - routes.findIndex(({key}) => key === route.key));
    } else if (!wouldLose() || (await confirmDiscard(WARNING))) {
      navigation.dispatch(data.action);
    }
  });
}
