import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';

/** The bytes of a backup in `__tests__/backup/`, such as "version_1/ios". */
export const fixture = name =>
  readFileSync(new URL(`../../__tests__/backup/${name}.zip`, import.meta.url));

/** Taps Back up in Settings, and gives the bytes of the download. */
export async function backUp(app) {
  const downloading = app.page.waitForEvent('download');
  await app.tap('back-up');
  const download = await downloading;
  assert.match(download.suggestedFilename(), /^screenshot-notes-[\d-]+\.zip$/);
  return readFileSync(await download.path());
}

/** Taps Restore, or the control with this id, and chooses a file of these bytes. */
export async function chooseBackup(app, buffer, id = 'restore') {
  const opening = app.page.waitForEvent('filechooser');
  await app.tap(id);
  const chooser = await opening;
  await chooser.setFiles({name: 'a.zip', mimeType: 'application/zip', buffer});
}
