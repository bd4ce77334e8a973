// Whole files of each format, with filler for pixels, which Intake never reads.
import {Buffer} from 'node:buffer';

export const join = (...parts) =>
  Buffer.concat(parts.map(part => Buffer.from(part, 'latin1')));

const le16 = value => Buffer.from(new Uint16Array([value]).buffer);
const le32 = value => Buffer.from(new Uint32Array([value]).buffer);
const be16 = value => le16(value).reverse();
export const be32 = value => le32(value).reverse();

// As in a JPEG's scan, each 0xFF is followed by a zero or a restart marker.
const filler = length =>
  Buffer.alloc(length, '\x12\xff\0\x34\xff\xd3\x56', 'latin1');

export const chunk = (type, data = '') =>
  join(be32(data.length), type, data, 'crc.');

export function exif(orientation, order = 'MM') {
  const [u16, u32] = order === 'MM' ? [be16, be32] : [le16, le32];
  const tag = (id, value) => join(u16(id), u16(3), u32(1), u16(value), u16(0));
  return chunk(
    'eXIf',
    join(order, u16(42), u32(8), u16(2), tag(256, 7), tag(274, orientation)),
  );
}

export const png = (width, height, {early = '', late = '', chunks = 3} = {}) =>
  join(
    '\x89PNG\r\n\x1a\n',
    chunk('IHDR', join(be32(width), be32(height), '\x08\x02\0\0\0')),
    early,
    Buffer.concat(Array(chunks).fill(chunk('IDAT', filler(8192)))),
    late,
    '\0\0\0\0IEND\xaeB`\x82',
  );

export const segment = (kind, data) =>
  join('\xff', kind, be16(data.length + 2), data);

/** With more than one scan, it is progressive. */
export function jpeg(width, height, options = {}) {
  const {early = '', scans = 1, scanBytes = 700, end = '\xff\xd9'} = options;
  const scan = join(
    segment('\xc4', 'tables \xff\xd9'),
    segment('\xda', 'scan'),
    filler(scanBytes),
    '.',
  );
  return join(
    '\xff\xd8',
    early,
    segment(
      scans > 1 ? '\xc2' : '\xc0',
      join('\x08', be16(height), be16(width)),
    ),
    ...Array(scans).fill(scan),
    end,
  );
}

export function webp(width, height, profile) {
  const part = (type, data) => join(type, le32(data.length), data);
  const sides = [width, height].map(side => le32(side - 1).subarray(0, 3));
  return part(
    'RIFF',
    join(
      'WEBP',
      part('VP8X', join(le32(0), ...sides)),
      profile ? part('ICCP', profile) : '',
      part('VP8 ', filler(700)),
    ),
  );
}

export function gif(width, height) {
  const size = join(le16(width), le16(height));
  const [palette, block] = ['rgbrgb', join('\xfa', ';'.repeat(250))];
  const frame = join(',', le32(0), size, '\x80', palette, '\x02', block, block);
  const delay = '!\xf9\x04wait\0';
  return join(
    'GIF89a',
    size,
    '\x80\0\0',
    palette,
    delay,
    frame,
    '\0',
    frame,
    '\0;',
  );
}

/** A negative height puts the top row first. */
export const bmp = (width, height) =>
  join(
    join('BM', le32(0), le32(0), le32(54)),
    join(le32(40), le32(width), le32(height), le16(1), le16(24)),
    Buffer.alloc(24),
    filler(4 * Math.ceil((3 * width) / 4) * Math.abs(height)),
  );

function box(type, ...parts) {
  const body = join(...parts);
  return join(be32(body.length + 8), type, body);
}

/** HEIC or AVIF, by `brand`. */
export const heif = (brand, width, height, auxiliary = '') =>
  join(
    box('ftyp', brand, be32(0)),
    box(
      'meta',
      be32(0),
      box('pitm', be32(0), be16(1)),
      box(
        'iprp',
        box(
          'ipco',
          box('ispe', be32(0), be32(width), be32(height)),
          box('auxC', be32(0), auxiliary),
        ),
        box('ipma', be32(0), be32(1), be16(1), '\x01\x01'),
      ),
    ),
    box('mdat', filler(700)),
  );
