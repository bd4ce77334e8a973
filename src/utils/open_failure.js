import {explain} from './problem';

const LASTING_KINDS = [
  'file-missing',
  'file-damaged',
  'unreadable',
  'too-large',
];

/** Whether the file itself is at fault, so that another try would end the same way. */
export const isLasting = error => LASTING_KINDS.includes(error?.kind);

/** Why an image did not open, and whether trying again may help. */
export const failureOf = error => ({
  kind: error?.kind,
  message: explain(error),
  isRetryable: !isLasting(error),
});
