import {setTimeout} from 'node:timers/promises';

const PATIENCE_MS = 30000;

/** Runs `check` until it no longer throws. */
export async function eventually(check) {
  for (const end = Date.now() + PATIENCE_MS; Date.now() < end;) {
    try {
      return await check();
    } catch {
      await setTimeout(100);
    }
  }
  return check();
}
