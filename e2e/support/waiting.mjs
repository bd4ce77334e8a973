import assert from 'node:assert/strict';

async function readFolder() {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('waiting', {create: true});
  return Array.fromAsync(folder.values(), async handle => ({
    name: handle.name,
    text: await (await handle.getFile()).text(),
  }));
}

/** Waits until the files of unsaved work, as `{name, text}`, pass `isReady`. */
export async function untilWaiting({page}, isReady) {
  for (let tries = 0; tries < 300; tries++) {
    // A file can go while it is being read.
    const files = await page.evaluate(readFolder).catch(() => null);
    if (files && isReady(files)) {
      return;
    }
    await page.waitForTimeout(100);
  }
  assert.fail(`The waiting files never passed ${isReady}`);
}
