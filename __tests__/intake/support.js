// Import this first. The phone's import services then run on the fakes.
import fs from 'node:fs';
import {device} from '../support/phone';

jest.mock('react-native-image-picker', () =>
  require('../support/fakes/image_picker'),
);
jest.mock('react-native-share-menu', () =>
  require('../support/fakes/share_menu'),
);
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

// Jest would always choose the iOS file.
jest.mock('../../src/api/intake/ShareIn', () => ({
  subscribe(take) {
    const {os} = require('../support/fakes/device').device;
    const file = `../../src/api/intake/ShareIn.${os}.js`;
    return jest.requireActual(file).default.subscribe(take);
  },
}));

export {device};

export const filesIn = folder =>
  fs
    .readdirSync(folder, {recursive: true})
    .map(name => `${folder}/${name}`)
    .filter(path => fs.statSync(path).isFile());

/** Whether `text` is in any file of the app's, or among its settings. */
export const isOnDevice = text =>
  [device.appFolder, device.group]
    .filter(fs.existsSync)
    .flatMap(filesIn)
    .some(path => fs.readFileSync(path).includes(text)) ||
  [...device.settings.values()].some(value => value.includes(text));
