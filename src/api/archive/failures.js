import {Problem} from '../../utils/problem';
import {toProblem as toDiskProblem} from '../disk/failures';
import {damagedProblem} from './schema';

// quick-sqlite passes on SQLite's messages, but not its codes.
const CORRUPTION = /malformed|not a database|unsupported file format/;

/** What to tell the user about an error from the database or the disk. */
export const toProblem = async cause =>
  !(cause instanceof Problem) && CORRUPTION.test(cause.message)
    ? damagedProblem(cause)
    : toDiskProblem(cause);
