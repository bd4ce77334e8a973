// Both systems' ways of sharing into the app.
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {device} from './device';

let shareCount = 0;

function leaveIn(folder, name, bytes) {
  fs.mkdirSync(folder, {recursive: true});
  fs.writeFileSync(`${folder}/${name}`, bytes);
  return name;
}

/** As Inbox.swift does on iOS, or as another app's intent does on Android. */
export function leaveShare(...images) {
  const folder =
    device.os === 'ios' ? `${device.group}/SharedImages` : device.provider;
  const addresses = images
    .map(bytes =>
      leaveIn(folder, `${1e15 + shareCount++}-${randomUUID()}`, bytes),
    )
    .map(name => `content://${name}`);
  device.intent = {data: images.length > 1 ? addresses : addresses[0]};
}

// As ShareMenuModule.java: one address or several, forgotten once they are read.
export default {
  getInitialShare(callback) {
    callback(device.intent);
    device.intent = null;
  },
};
