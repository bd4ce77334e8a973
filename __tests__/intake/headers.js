// Files that hold a real header and no pixels, which is all that Intake reads.
import {Buffer} from 'node:buffer';

const join = (...parts) =>
  Buffer.concat(parts.map(part => Buffer.from(part, 'latin1')));
const u16 = value => Buffer.from(new Uint16Array([value]).buffer).reverse();
const u32 = value => Buffer.from(new Uint32Array([value]).buffer).reverse();

export const png = (width, height, chunk = '') =>
  join('\x89PNG\r\n\x1a\n', u32(13), 'IHDR', u32(width), u32(height), chunk);

export const jpeg = (width, height, ...segments) =>
  join(
    '\xff\xd8',
    ...segments.map(text => join('\xff\xe2', u16(text.length + 2), text)),
    join('\xff\xc0', u16(17), '\x08', u16(height), u16(width)),
  );

function box(type, ...parts) {
  const body = join(...parts);
  return join(u32(body.length + 8), type, body);
}

/** HEIC or AVIF, by `brand`. */
export const heif = (brand, width, height, auxiliary = '') =>
  join(
    box('ftyp', brand, u32(0)),
    box(
      'meta',
      u32(0),
      box('pitm', u32(0), u16(1)),
      box(
        'iprp',
        box(
          'ipco',
          box('ispe', u32(0), u32(width), u32(height)),
          box('auxC', u32(0), auxiliary),
        ),
        box('ipma', u32(0), u32(1), u16(1), '\x01\x01'),
      ),
    ),
  );
