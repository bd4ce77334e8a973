import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {crc32, deflateRawSync} from 'node:zlib';
import {
  TextWriter,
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

async function recordsOf(zip) {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(zip)));
  const [manifest] = await reader.getEntries();
  const text = await manifest.getData(new TextWriter());
  return {...JSON.parse(text), createdAt: null};
}

async function zipOf(manifest, options) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), {useWebWorkers: false});
  await zip.add(
    'backup.json',
    new Uint8ArrayReader(new Uint8Array(manifest)),
    options,
  );
  return Buffer.from(await zip.close());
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
