import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {ask} from '../sheets/ask';

const askToDiscard = () =>
  ask({
    title: 'Discard changes?',
    message: 'What you typed has not been saved.',
    choices: [
      {id: 'discard', label: 'Discard', kind: 'danger', testID: 'discard'},
    ],
    cancelLabel: 'Keep editing',
  });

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
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    } else if (!wouldLose() || (await askToDiscard())) {
      navigation.dispatch(data.action);
    }
  });
}
