import Archive from '../../stores/Archive';
import {ask, attempt} from './ask';

/** Resolves to whether the item is gone. */
export async function confirmDeleteItem(item) {
  const answer = await ask({
    title: `Delete this ${item.type}?`,
    message: `“${item.title}” will be removed from this device. This cannot be undone.`,
    choices: [
      {id: 'delete', label: 'Delete', kind: 'danger', testID: 'confirm-delete'},
    ],
  });
  return (
    answer === 'delete' &&
    attempt(`The ${item.type} was not deleted`, Archive.deleteItem(item.id))
  );
}
