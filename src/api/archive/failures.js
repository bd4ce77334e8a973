import {Problem} from '../../utils/problem';
import Files from './Files';
import {damagedProblem} from './schema';

// quick-sqlite passes on SQLite's messages, but not its codes.
const CORRUPTION = /malformed|not a database|unsupported file format/;

/** What to tell the user about an error from the database or the disk. */
export async function toProblem(cause) {
  if (cause instanceof Problem) {
    return cause;
  }
  if (CORRUPTION.test(cause.message)) {
    return damagedProblem(cause);
  }
  if (await Files.isDiskFull(cause).catch(() => false)) {
    const message = 'Not enough space. Free some on this device and try again.';
    return new Problem('no-space', message, {cause});
  }
  const message = `The device’s storage failed: ${cause.message}`;
  return new Problem('storage', message, {cause});
}
