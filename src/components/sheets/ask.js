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
