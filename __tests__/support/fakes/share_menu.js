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

const jsonOf = ({text, subject, url}) =>
  JSON.stringify({text: text ?? '', subject: subject ?? '', url: url ?? ''});

/** As Inbox.swift does on iOS, or as another app's intent does on Android. */
export function leaveCaptioned({text = null, subject = null, url}, ...images) {
  const folder = device.os === 'ios' ? inbox() : device.provider;
  const addresses = images.map(bytes => {
    const name = nextName();
    if (device.os === 'ios' && (text || subject || url)) {
      leaveIn(folder, `${name}.note`, jsonOf({text, subject, url}));
    }
    return `content://${leaveIn(folder, name, bytes)}`;
  });
  const data = images.length > 1 ? addresses : addresses[0];
  device.intent = {mimeType: 'image/*', data, text, subject};
}

export const leaveShare = (...images) => leaveCaptioned({}, ...images);

/** The same for a page or a message. Only iOS names a `url`. */
export function shareText(text, {subject = null, url, mimeType} = {}) {
  if (device.os === 'ios') {
    leaveIn(inbox(), `${nextName()}.json`, jsonOf({text, subject, url}));
  } else {
    device.intent = {mimeType: mimeType ?? 'text/plain', text, subject};
  }
}

// As the patched ShareMenuModule.java: a share is forgotten once it is read.
export default {
  getInitialShare(callback) {
    callback(device.intent);
    device.intent = null;
  },
};
