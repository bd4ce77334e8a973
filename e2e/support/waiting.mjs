import assert from 'node:assert/strict';
import {eventually} from './eventually.mjs';

async function readFolder() {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('waiting', {create: true});
  return Array.fromAsync(folder.values(), async handle => ({
    name: handle.name,
    text: await (await handle.getFile()).text(),
  }));
}

/** Waits until the files of unsaved work, as `{name, text}`, pass `isReady`. */
export const untilWaiting = ({page}, isReady) =>
  eventually(async () =>
    assert.ok(
      isReady(await page.evaluate(readFolder)),
      `The waiting files never passed ${isReady}`,
    ),
  );
