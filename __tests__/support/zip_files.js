import {Buffer} from 'node:buffer';
import * as zip from '@zip.js/zip.js/index.cjs';

zip.configure({useWebWorkers: false});

/** A zip of `[name, contents, options]`. A folder has no contents. */
export async function writeZip(files, options) {
  const writer = new zip.ZipWriter(new zip.Uint8ArrayWriter(), options);
  for (const [name, contents, own] of files) {
    const bytes = contents && new Uint8Array(Buffer.from(contents));
    await writer.add(name, bytes && new zip.Uint8ArrayReader(bytes), own);
  }
  return Buffer.from(await writer.close());
}

export const listZip = bytes =>
  new zip.ZipReader(new zip.Uint8ArrayReader(new Uint8Array(bytes)), {
    filenameValidation: 'tolerant',
  }).getEntries();

export const readEntry = async entry =>
  Buffer.from(
    await entry.getData(new zip.Uint8ArrayWriter(), {checkCrc32: true}),
  );

/** Every file of a zip, as `[name, contents]`. */
export async function readZip(bytes) {
  const entries = await listZip(bytes);
  return Promise.all(
    entries.map(async entry => [entry.filename, await readEntry(entry)]),
  );
}
