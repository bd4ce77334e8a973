import {Problem} from './problem';

const SIGNATURE_BYTES = 256;
const DAMAGED = 'This image is damaged or incomplete.';

/** What a file is when it has no readable header, by how it starts. */
const MESSAGES_BY_FIRST_BYTES = [
  [/^$/, 'This file is empty.'],
  [
    /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|mif1|avi))/,
    DAMAGED,
  ],
  [/<!doctype html|<html/i, 'This file is a web page, not an image.'],
  [/^/, 'This file is not a JPEG, PNG, WEBP, GIF, HEIC or AVIF image.'],
];

export function notAnImage(bytes) {
  const start = String.fromCharCode(...bytes.slice(0, SIGNATURE_BYTES));
  const [, message] = MESSAGES_BY_FIRST_BYTES.find(([pattern]) =>
    pattern.test(start),
  );
  return new Problem('unreadable', message);
}

export const damagedImage = () => new Problem('unreadable', DAMAGED);

export const tooLarge = (amount, limit, unit) =>
  new Problem(
    'too-large',
    `This image is too large: ${Math.ceil(amount)} ${unit}. The limit is ${limit} ${unit}.`,
  );

export const cannotDecode = (type, host, cause) =>
  new Problem(
    'unreadable',
    `This ${host} cannot decode this ${type.toUpperCase()} image. Try a copy in another format.`,
    {cause},
  );

export const copyFailed = cause =>
  new Problem(
    'unreadable',
    'The image could not be read. It may no longer be on this device, or storage may be full.',
    {cause},
  );

export const photoAccessDenied = cause =>
  new Problem('photo-access', 'Photo access is needed to import images', {
    cause,
  });
