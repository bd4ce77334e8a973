// @react-native-documents/picker, as its Swift and patched Kotlin answer. The
// user's own files are in `device.provider`.
import fs from 'node:fs';
import {basename, join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {device} from './device';

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
};

/** What the user does in the next dialog, and the files that iOS has lent. */
export const dialog = {};
beforeEach(() =>
  Object.assign(dialog, {picks: null, backsOut: false, lent: new Set()}),
);

export function inUserFiles(name) {
  fs.mkdirSync(device.provider, {recursive: true});
  return join(device.provider, name);
}

const addressOf = name =>
  device.os === 'ios'
    ? pathToFileURL(inUserFiles(name)).href
    : `content://${name}`;

let isOpen = false;

async function show() {
  const failure = code => Object.assign(new Error(code), {code});
  if (isOpen) {
    throw failure(errorCodes.IN_PROGRESS);
  }
  isOpen = true;
  await Promise.resolve();
  isOpen = false;
  if (dialog.backsOut) {
    throw failure(errorCodes.OPERATION_CANCELED);
  }
}

export async function pick({mode}) {
  await show();
  const name = dialog.picks;
  const file = {name, size: fs.statSync(inUserFiles(name)).size, error: null};
  if (device.os === 'ios' && mode !== 'open') {
    const copy = join(device.temporary, name);
    fs.copyFileSync(inUserFiles(name), copy);
    return [{...file, uri: pathToFileURL(copy).href}];
  }
  dialog.lent.add(addressOf(name));
  return [{...file, uri: addressOf(name)}];
}

export async function releaseSecureAccess(uris) {
  uris.forEach(uri => dialog.lent.delete(uri));
}

/** iOS takes the source's own name. Android removes a file that it cannot finish. */
export async function saveDocuments({sourceUris: [uri], fileName}) {
  await show();
  const source = fileURLToPath(uri);
  const name = device.os === 'ios' ? basename(source) : fileName;
  await device.beforeStep('save document');
  fs.copyFileSync(source, inUserFiles(name));
  return [{name, uri: addressOf(name), error: null}];
}
