/** @jest-environment node */
import {cachedFiles, device, leaveFile} from './support';
import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {AppState} from 'react-native';
import Originals from '../../src/api/Originals';
import ShareIn from '../../src/api/ShareIn';

let mockIntent = null;

// As ShareMenuModule.java: one address or several, forgotten once they are read.
jest.mock('react-native-share-menu', () => ({
  getInitialShare(callback) {
    callback(mockIntent);
    mockIntent = null;
  },
}));

// Jest would always choose the iOS file.
jest.mock('../../src/api/ShareInbox', () => {
  const inbox = () =>
    jest.requireActual(
      `../../src/api/ShareInbox.${require('./support').device.os}.js`,
    ).default;
  return {list: () => inbox().list(), take: source => inbox().take(source)};
});

function leaveIn(folder, names) {
  const path = `${device.appFolder}/${folder}`;
  fs.mkdirSync(path, {recursive: true});
  names.forEach(name => leaveFile(name, name, path));
}

const SHARE = {
  ios: (...names) => leaveIn('group/SharedImages', names),
  android(...names) {
    leaveIn('provider', names);
    const addresses = names.map(name => `content://${name}`);
    mockIntent = {data: names.length > 1 ? addresses : addresses[0]};
  },
};

// The fakes never wait for the disk, so one turn of the event loop drains them.
const settle = () => new Promise(resolve => setTimeout(resolve));

function launch() {
  const arrivals = [];
  const stop = ShareIn.subscribe(
    original => arrivals.push(Originals.readAll(original).then(Buffer.from)),
    problem => arrivals.push(problem.kind),
  );
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  return {
    stop,
    returnToApp: () => onChange('active'),
    async received() {
      await settle();
      return (await Promise.all(arrivals)).map(String);
    },
  };
}

describe.each(['ios', 'android'])('on %s', os => {
  const share = SHARE[os];
  beforeEach(() => {
    device.os = os;
  });

  test('an ordinary launch delivers nothing', async () => {
    expect(await launch().received()).toEqual([]);
  });

  test('images shared before the launch and after it arrive in order', async () => {
    share('1', '2', '3');
    const app = launch();
    expect(await app.received()).toEqual(['1', '2', '3']);

    share('4');
    app.returnToApp();
    expect(await app.received()).toEqual(['1', '2', '3', '4']);
  });

  test('none arrives twice, on quick returns or on reopening', async () => {
    share('1', '2');
    const app = launch();
    app.returnToApp();
    app.returnToApp();
    expect(await app.received()).toEqual(['1', '2']);

    app.stop();
    expect(await launch().received()).toEqual([]);
  });

  test('a failed copy is reported once, and the rest still arrive', async () => {
    share('1', '2');
    device.beforeStep = jest.fn().mockRejectedValueOnce(new Error('ENOSPC'));
    const app = launch();
    app.returnToApp();
    expect(await app.received()).toEqual(['unreadable', '2']);
    expect(cachedFiles()).toHaveLength(1);
  });
});

test("Android refuses a share that names one of the app's own files", async () => {
  device.os = 'android';
  mockIntent = {data: new URL(leaveFile('private', 'secret')).pathname};
  expect(await launch().received()).toEqual(['unreadable']);
  expect(cachedFiles()).toEqual([]);
});
