import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {randomBytes, randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {crc32, deflateRawSync} from 'node:zlib';
import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import {openApp} from './support/app.mjs';
import {backUp, chooseBackup, fixture} from './support/backups.mjs';
import {importImage, storedFiles} from './support/editor.mjs';
import {addLink, answer, expectRows, fileAs} from './support/filing.mjs';
import {makeImage} from './support/images.mjs';

const folder = mkdtempSync(join(tmpdir(), 'backups-'));
after(() => rmSync(folder, {recursive: true}));

const unzip = (...args) => spawnSync('unzip', args, {encoding: 'utf8'});
const WITH_UNZIP = {skip: unzip('-v').error && 'unzip is not installed'};

/** A zip's files, as a Map of their bytes by name. */
async function filesOf(zip) {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(zip)));
  const files = new Map();
  for (const entry of await reader.getEntries()) {
    const bytes = await entry.getData(new Uint8ArrayWriter());
    files.set(entry.filename, Buffer.from(bytes));
  }
  return files;
}

const recordsOf = async zip => ({
  ...JSON.parse((await filesOf(zip)).get('backup.json')),
  createdAt: null,
});

async function zipOf(manifest, options, files = []) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), {useWebWorkers: false});
  for (const [name, bytes] of [['backup.json', manifest], ...files]) {
    await zip.add(name, new Uint8ArrayReader(new Uint8Array(bytes)), options);
  }
  return Buffer.from(await zip.close());
}

/** The same picture, with `length` random bytes in a chunk that decoders skip. */
function padded(webp, length) {
  const file = Buffer.concat([
    webp,
    Buffer.from('JUNK    '),
    randomBytes(length),
  ]);
  file.writeUInt32LE(length, webp.length + 4);
  file.writeUInt32LE(file.length - 8, 4);
  return file;
}

test('a backup restores into a fresh install, with every row and file equal', async t => {
  const old = await openApp(t);
  await importImage(old, makeImage());
  await old.tap('editor-save');
  await fileAs(old, {title: 'Chart', note: 'Текст', path: ['Research', 'AI']});
  await addLink(old, {url: 'example.org/page', title: 'Page'});
  await old.tap('tab-settings');
  await old.byText('not encrypted').waitFor();
  await old.tap('quality-down');
  const zip = await backUp(old);
  await old.byText('Backed up 2 items and 2 categories').waitFor();
  await old.tap('tab-archive');
  await old.tap('tab-settings');
  await old.byText('Save everything as one zip file').waitFor();
  await t.test('unzip accepts the file', WITH_UNZIP, () => {
    const path = join(folder, 'old.zip');
    writeFileSync(path, zip);
    assert.equal(unzip('-t', path).status, 0);
    assert.equal(unzip('-v', path).stdout.match(/ Stored /g).length, 3);
  });

  const fresh = await openApp(t);
  await chooseBackup(fresh, zip, 'empty-restore');
  await fresh.byText('Add 2 items and 2 categories?').waitFor();
  await answer(fresh, 'restore-confirm');
  await expectRows(fresh, 'item-row', [/Page/, /Chart.*Текст/]);
  assert.deepEqual(await storedFiles(fresh), await storedFiles(old));

  await fresh.page.reload();
  await fresh.tap('tab-settings');
  await expectRows(fresh, 'quality', [/^75$/]);
  assert.deepEqual(await recordsOf(await backUp(fresh)), await recordsOf(zip));

  await chooseBackup(fresh, zip);
  await fresh.byText('Everything in this backup is already here').waitFor();
  assert.equal(await fresh.byId('restore-confirm').count(), 0);
});

test('a bad file is refused with its cause, and a phone’s backup then restores', async t => {
  const app = await openApp(t);
  await app.tap('tab-settings');
  const zip = fixture('version_1/browser');
  const text = JSON.stringify(await recordsOf(zip));
  const asBzip2 = {
    passThrough: true,
    compressionMethod: 12,
    crc32: 0,
    uncompressedSize: 9000,
  };

  for (const [file, cause] of [
    [zip.subarray(0, 2000), 'This file is incomplete'],
    [await zipOf(Buffer.from(`\ufeff${text}`, 'utf16le')), 'is not in UTF-8'],
    [await zipOf(Buffer.from(text), asBzip2), 'a kind of compression'],
  ]) {
    await chooseBackup(app, file);
    await app.byText(cause).waitFor();
    await answer(app, 'sheet-cancel');
  }

  // With no repeats, the two kinds of Deflate are the same bytes.
  const inDeflate64 = await zipOf(deflateRawSync(text, {level: 0}), {
    passThrough: true,
    compressionMethod: 9,
    crc32: crc32(text),
    uncompressedSize: Buffer.byteLength(text),
  });
  await chooseBackup(app, inDeflate64);
  await app.byId('restore-confirm').waitFor();
  await answer(app, 'sheet-cancel');
  await expectRows(app, 'storage-used', [/Images 0 Links 0$/]);
  assert.equal((await storedFiles(app)).size, 0);

  await chooseBackup(app, fixture('version_1/ios'));
  await answer(app, 'restore-confirm');
  await app.byText('Added 3 items and 4 categories').waitFor();
  await expectRows(app, 'storage-used', [/Images 1 Links 2$/]);
});

test('a large backup restores byte for byte, and one changed byte costs one image', async t => {
  const original = fixture('version_1/browser');
  const [records, stored] = [
    await recordsOf(original),
    await filesOf(original),
  ];
  const item = records.items.find(({image}) => image);
  const files = new Map();
  const items = Array.from({length: 40}, (_, index) => {
    const id = randomUUID();
    const [filePath, thumbPath] = [`${id}.webp`, `${id}.thumb.webp`];
    const file = padded(stored.get(item.image.filePath), 40000 * index);
    files.set(filePath, file).set(thumbPath, stored.get(item.image.thumbPath));
    const image = {...item.image, filePath, thumbPath, bytes: file.length};
    return {...item, id, title: `Scan ${index}`, image};
  });
  const manifest = Buffer.from(JSON.stringify({...records, items}));
  const zip = await zipOf(manifest, {level: 0}, files);
  const harmed = items[30].image.filePath;
  zip[zip.indexOf(files.get(harmed).subarray(-50))] += 1;
  files.delete(harmed);

  const app = await openApp(t);
  await chooseBackup(app, zip, 'empty-restore');
  await app.byText('Damaged in the backup (1)').waitFor();
  await answer(app, 'restore-confirm');
  await app.byId('item-row').first().waitFor();
  await app.tap('tab-settings');
  const restored = await filesOf(await backUp(app));
  assert.equal(restored.size, 1 + files.size);
  files.forEach((bytes, name) => assert.ok(restored.get(name).equals(bytes)));
});
