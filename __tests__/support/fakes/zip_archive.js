// react-native-zip-archive over zip.js, with each system's own behaviour and
// errors as RNZipArchive.mm and RNZipArchiveModule.java give them when patched.
import fs from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {ERR_INVALID_UNCOMPRESSED_SIZE} from '@zip.js/zip.js/index.cjs';
import {listZip, readEntry, writeZip} from '../zip_files';
import {device} from './device';

export const {ErrorCodes, NO_COMPRESSION} = jest.requireActual(
  'react-native-zip-archive',
);

const listeners = new Set();
let isCancelled = false;

const failure = (code, message) => Object.assign(new Error(message), {code});
const onEach = values => values[device.os];
const report = progress => listeners.forEach(listener => listener({progress}));

/** Both systems look at the flag between files, and give any error one code. */
async function step(name, code) {
  try {
    await device.beforeStep(name);
  } catch ({message}) {
    throw failure(code, message);
  }
  if (isCancelled) {
    throw failure(ErrorCodes.CANCELLED, 'Operation cancelled');
  }
}

/** A full disk leaves part of the file. */
function write(path, bytes, code, iosMessage) {
  const room = Math.min(bytes.length, device.freeBytes);
  device.freeBytes -= room;
  fs.writeFileSync(path, bytes.subarray(0, room));
  if (room < bytes.length) {
    const android = 'write failed: ENOSPC (No space left on device)';
    throw failure(code, onEach({ios: iosMessage, android}));
  }
}

const entriesOf = path =>
  listZip(fs.readFileSync(path)).catch(() => {
    throw onEach({
      ios: failure(ErrorCodes.FILE_NOT_FOUND, 'failed to open zip file'),
      android: failure(ErrorCodes.CORRUPT_ARCHIVE, 'Zip headers not found'),
    });
  });

export function subscribe(listener) {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
}

export async function cancel() {
  isCancelled = true;
}

/** Each file goes in under its own name, with no folder. */
export async function zip(sources, target, level) {
  isCancelled = false;
  fs.writeFileSync(target, 'PK');
  const files = [];
  for (const source of sources) {
    await step('zip file', ErrorCodes.ZIP);
    if (!fs.existsSync(source)) {
      throw failure(ErrorCodes.FILE_NOT_FOUND, 'File does not exist');
    }
    files.push([basename(source), fs.readFileSync(source)]);
    report(files.length / sources.length);
  }
  write(
    target,
    await writeZip(files, {level}),
    ErrorCodes.ZIP,
    'unable to zip',
  );
}

export async function listContents(path) {
  isCancelled = false;
  await step('list zip', ErrorCodes.UNZIP);
  const entries = await entriesOf(path);
  const isKnownToZip4j = entry => [0, 8, 99].includes(entry.compressionMethod);
  if (device.os === 'android' && !entries.every(isKnownToZip4j)) {
    throw failure(ErrorCodes.UNZIP, 'Unknown compression method');
  }
  return entries.map(entry => ({
    ...(device.os === 'ios' && {compressionMethod: entry.compressionMethod}),
    path: entry.filename,
    size: entry.uncompressedSize,
    compressedSize: entry.compressedSize,
    isDirectory: /[/\\]$/.test(entry.filename),
    isEncrypted: entry.encrypted,
  }));
}

export async function unzip(path, folder, {entries}) {
  isCancelled = false;
  const chosen = (await entriesOf(path)).filter(({filename}) =>
    entries.includes(filename),
  );
  if (chosen.length === 0) {
    throw failure(ErrorCodes.INVALID_ARGS, 'None of the entries were found');
  }
  for (const [index, entry] of chosen.entries()) {
    await step('unzip file', ErrorCodes.UNZIP);
    const bytes = await readEntry(entry).catch(({message}) => {
      const isLarger = message === ERR_INVALID_UNCOMPRESSED_SIZE;
      const fault = `corrupt entry${isLarger ? ': larger than declared' : ''}`;
      throw failure(ErrorCodes.CORRUPT_ARCHIVE, fault);
    });
    const target = join(folder, entry.filename);
    fs.mkdirSync(dirname(target), {recursive: true});
    write(target, bytes, ErrorCodes.UNZIP, 'failed to write extracted file');
    report((index + 1) / chosen.length);
  }
}
