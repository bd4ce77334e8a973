import Archive from '../../stores/Archive';
import {quoted} from '../../utils/isolate';
import {ask, attempt} from './ask';

/** Asks `question`, and runs `action()` if the user confirms. */
export const confirmDelete = ({label = 'Delete', action, ...question}) =>
  ask({
    ...question,
    choices: [
      {id: 'delete', label, kind: 'danger', testID: 'confirm-delete', action},
    ],
  });

export const confirmDeleteItem = ({id, type, title}) =>
  confirmDelete({
    title: `Delete this ${type}?`,
    message: `${quoted(title)} will be removed from this device. This cannot be undone.`,
    action: () =>
      attempt(`The ${type} was not deleted`, Archive.deleteItem(id)),
  });
