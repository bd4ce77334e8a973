import assert from 'node:assert/strict';
import {setTimeout} from 'node:timers/promises';

const MOST_TRIES = 100;

/** Asks until the answer is yes, since detail comes a few frames after a gesture. */
export async function eventually(isMet, message) {
  for (let tries = 1; !(await isMet()); tries++) {
    assert.ok(tries < MOST_TRIES, message);
    await setTimeout(200);
  }
}
