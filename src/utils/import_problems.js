import {Problem} from './problem';

const unreadable = (message, cause) =>
  new Problem('unreadable', message, {cause});

/** What a file of no known format is, by how it starts. */
export function notAnImage(start) {
  if (start === '') {
    return unreadable('This file is empty.');
  }
  return unreadable(
    /<!doctype html|<html/i.test(start)
      ? 'This file is a web page, not an image.'
      : 'This file is not a JPEG, PNG, WEBP, GIF, BMP, HEIC or AVIF image.',
  );
}

export const damagedImage = () =>
  unreadable('This image is damaged or incomplete.');

export const cutShortImage = () =>
  unreadable(
    'This image is incomplete: the file was cut short. Download or share it again.',
  );

/** A decoder does not say why it failed, so only a known gap is a refusal. */
export function cannotDecode(type, host, cause) {
  const fact = `This ${host} cannot decode this ${type.toUpperCase()} image.`;
  return host === 'browser' && type === 'heic'
    ? unreadable(`${fact} Try a copy in another format.`, cause)
    : new Problem(
        'import-failed',
        `${fact} Memory may be short. If it fails again, try a copy in another format.`,
        {cause},
      );
}

export const tooLarge = (amount, limit, unit) =>
  new Problem(
    'too-large',
    `This image is too large: ${Math.ceil(amount)} ${unit}. The limit is ${limit} ${unit}.`,
  );

export const importFailed = cause =>
  new Problem(
    'import-failed',
    'The image could not be read. It may not be on this device, or storage may be full.',
    {cause},
  );

export const lostOnTheWay = () =>
  new Problem(
    'import-failed',
    'The app was closed before it had a copy. Pick or share again.',
  );

export const photoAccessDenied = cause =>
  new Problem('photo-access', 'Photo access is needed to import images', {
    cause,
  });
