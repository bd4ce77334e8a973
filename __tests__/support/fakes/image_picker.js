// react-native-image-picker as patched: ImagePickerManager.mm and Utils.java
// copy each chosen photo to a temporary file, and answer once.
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {device} from './device';

const CLOSING_MS = 500;

/** A photo that has no file, as when it is only in a cloud. */
export const UNLOADABLE = Symbol('unloadable');
/** A photo whose copy fails, which the library hands over like any other. */
export const UNCOPIED = Symbol('uncopied');

function assetOf(photo) {
  if (photo === UNLOADABLE) {
    return {errorCode: 'others'};
  }
  const path = {
    ios: `${device.temporary}/${randomUUID().toUpperCase()}.jpg`,
    android: `${device.caches}/rn_image_picker_lib_temp_${randomUUID()}.jpg`,
  }[device.os];
  const uri = `file://${encodeURI(path)}`;
  if (photo !== UNCOPIED) {
    fs.writeFileSync(path, photo);
    return {uri, fileSize: photo.length};
  }
  if (device.os === 'ios') {
    return {uri};
  }
  fs.writeFileSync(path, '');
  return {uri, fileSize: 0};
}

export const launchImageLibrary = ({selectionLimit = 1}) =>
  new Promise(resolve => {
    // iOS answers as the picker starts to close.
    const answer = response => {
      device.picker.closesAt =
        Date.now() + (device.os === 'ios' ? CLOSING_MS : 0);
      resolve(response);
    };
    device.picker = {
      answer,
      choose: (...photos) =>
        answer({
          assets: photos.slice(0, selectionLimit || undefined).map(assetOf),
        }),
    };
  });
