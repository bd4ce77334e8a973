import {explain} from './problem';

// The file itself is at fault, so another try would end the same way.
const LASTING_KINDS = ['file-missing', 'unreadable', 'too-large'];

/** Why an image did not open, and whether trying again may help. */
export const failureOf = error => ({
  message: explain(error),
  isRetryable: !LASTING_KINDS.includes(error?.kind),
});
