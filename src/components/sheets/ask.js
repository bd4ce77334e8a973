import Archive from '../../stores/Archive';
import {quoted} from '../../utils/isolate';
import {explain} from '../../utils/problem';
import {present} from './present';

/**
 * Asks `{title, message, choices, cancelLabel}`, and resolves to the id of the
 * choice taken, if any. A choice is `{id, label, kind, testID}`: a button, or
 * with `icon` or `selected` a menu row, which may have `hint` and `disabled`.
 * `cancelFirst` puts Cancel above the buttons.
 * The sheet waits for a choice's `action()`, so that must wait for no sheet.
 */
export const ask = question => present('choice', question);

/** Waits for `work`. If it fails, the user is told in the next sheet. */
export async function attempt(failureTitle, work) {
  try {
    await work;
  } catch (error) {
    ask({title: failureTitle, message: explain(error)});
  }
}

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

/** Resolves to whether the user gives up what `message` describes. */
export const confirmDiscard = message =>
  ask({
    title: 'Discard changes?',
    message,
    choices: [
      {id: 'discard', label: 'Discard', kind: 'danger', testID: 'discard'},
    ],
    cancelLabel: 'Keep editing',
  }).then(Boolean);

/**
 * Calls `onChoose(id)`, and closes once that is done. The other options are
 * `title`, `message`, `selectedId`, `noneLabel` (adds a row whose id is null),
 * `refusalFor(id)` (why a row cannot be chosen) and `canCreate`.
 */
export const pickCategory = options => present('category-picker', options);

export const attemptOpening = opening =>
  attempt('The link could not be opened', opening);
