import {explain} from '../../utils/problem';
import {present} from './present';

/**
 * Asks `{title, message, choices, cancelLabel}`, and resolves to the id of the
 * choice taken, if any. A choice is `{id, label, kind, testID}`: a button, or
 * with `icon` or `selected` a menu row, which may have `hint` and `disabled`.
 */
export const ask = question => present('choice', question);

/** Waits for `work`, and tells the user if it fails. Resolves to its success. */
export async function attempt(failureTitle, work) {
  try {
    await work;
    return true;
  } catch (error) {
    await ask({title: failureTitle, message: explain(error)});
    return false;
  }
}
