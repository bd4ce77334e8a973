/**
 * A failure that the user is told about. `message` is shown as it stands,
 * `kind` lets code react, and `field` names the input at fault, if any.
 */
export class Problem extends Error {
  constructor(kind, message, {field, cause} = {}) {
    super(message);
    this.kind = kind;
    this.field = field;
    this.cause = cause;
  }
}

/** Words for any thrown value, expected or not. */
export const explain = error =>
  error instanceof Problem
    ? error.message
    : `Something went wrong: ${error?.message ?? error}`;
