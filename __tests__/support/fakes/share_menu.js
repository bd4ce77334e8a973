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

const inbox = () => `${device.group}/SharedImages`;
const nextName = () => `${1e15 + shareCount++}-${randomUUID()}`;

/** As Inbox.swift does on iOS, or as another app's intent does on Android. */
export function leaveShare(...images) {
  const folder = device.os === 'ios' ? inbox() : device.provider;
  const addresses = images
    .map(bytes => leaveIn(folder, nextName(), bytes))
    .map(name => `content://${name}`);
  const data = images.length > 1 ? addresses : addresses[0];
  device.intent = {mimeType: 'image/*', data};
}

/** The same for a page or a message. On Android a text file has a `text` of null. */
export function shareText(text, subject = null) {
  if (device.os === 'ios') {
    const json = JSON.stringify({text, subject: subject ?? ''});
    leaveIn(inbox(), `${nextName()}.json`, json);
  } else {
    device.intent = {mimeType: 'text/plain', data: text, subject};
  }
}

// As the patched ShareMenuModule.java: a share is forgotten once it is read.
export default {
  getInitialShare(callback) {
    callback(device.intent);
    device.intent = null;
  },
};
