// react-native-share, as its index.tsx, ShareFile.java and RNShare.mm behave.
import fs from 'node:fs';
import {basename} from 'node:path';
import {device} from './device';

/** Each sheet that was opened: `{files, type, message, isMultiple, cancel(), fail()}`. */
export const shareSheets = [];
beforeEach(() => {
  shareSheets.length = 0;
});

/** What the receiving app would get. An address ends at `#` or `?`. */
function fileAt(url) {
  const {protocol, pathname} = new URL(url);
  const path = decodeURIComponent(pathname);
  if (protocol !== 'file:') {
    throw new Error('Only files are faked');
  }
  if (device.os === 'android' && !path.startsWith(device.caches)) {
    throw new Error(`Failed to find configured root that contains ${path}`);
  }
  return {path, name: basename(path), bytes: fs.readFileSync(path)};
}

export default {
  /** Settles only when a test says so, which on Android may be never. */
  open: ({url, urls, type, message, failOnCancel = true}) =>
    new Promise((resolve, reject) => {
      shareSheets.push({
        files: (urls ?? (url ? [url] : [])).map(fileAt),
        type,
        message,
        isMultiple: Boolean(urls),
        cancel: () =>
          failOnCancel
            ? reject(new Error('User did not share'))
            : resolve({dismissedAction: true, success: false}),
        // On iOS, as Save to Files does.
        cancelInApp: () => reject(new Error('activityError')),
        fail: reject,
      });
    }),
};
