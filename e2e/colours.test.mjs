import assert from 'node:assert/strict';
import {test} from 'node:test';
import {crc32, deflateSync} from 'node:zlib';
import {openApp} from './support/app.mjs';
import {
  importImage,
  sample,
  saveEdit,
  WITH_SAMPLES,
} from './support/editor.mjs';
import {isNear} from './support/images.mjs';

function chunk(type, data) {
  const bytes = Buffer.alloc(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4);
  bytes.set(data, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
}

/** A 64 px PNG of one colour, in the colour space that its `cICP` tag names. */
function taggedImage(codePoints, pixel) {
  const row = [0, ...Array(64).fill(pixel).flat()];
  const buffer = Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', [0, 0, 0, 64, 0, 0, 0, 64, 8, 2, 0, 0, 0]),
    chunk('cICP', codePoints),
    chunk('IDAT', deflateSync(Buffer.from(Array(64).fill(row).flat()))),
    chunk('IEND', []),
  ]);
  return {name: 'tagged.png', mimeType: 'image/png', buffer};
}

async function savedFrom(t, file) {
  const app = await openApp(t);
  await importImage(app, file);
  return (await saveEdit(app)).image;
}

const isPlainRed = pixel => isNear(pixel, '#DC3228', 5);
// The system may draw HDR darker.
const hasRedHue = ([r, g, b]) => r > 130 && r > 3 * g && r > 3 * b;

for (const [name, codePoints, pixel, file, isRight] of [
  ['Display P3', [12, 13, 0, 1], [203, 66, 52], 'p3-cicp.png', isPlainRed],
  ['HDR', [9, 16, 0, 1], [128, 86, 68], 'hdr-pq.png', hasRedHue],
]) {
  test(`a red that is tagged as ${name} is saved red`, async t => {
    const saved = (await savedFrom(t, taggedImage(codePoints, pixel))).at(9, 9);
    assert.ok(isRight(saved), String(saved));
  });

  test(`the ${name} sample keeps its red band`, WITH_SAMPLES, async t => {
    const {at} = await savedFrom(t, sample(`../cases/images/${file}`));
    assert.ok(isRight(at(250, 187)), String(at(250, 187)));
  });
}
