/** @jest-environment node */
import {cachedFiles, device, leaveFile} from './support';
import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {AppState} from 'react-native';
import Originals from '../../src/api/intake/Originals';
import ShareIn from '../../src/api/intake/ShareIn';

let mockIntent = null;

// As ShareMenuModule.java: one address or several, forgotten once they are read.
jest.mock('react-native-share-menu', () => ({
  getInitialShare(callback) {
    callback(mockIntent);
    mockIntent = null;
  },
}));

// Jest would always choose the iOS file.
jest.mock('../../src/api/intake/ShareInbox', () => {
  const inbox = () =>
    jest.requireActual(
      `../../src/api/intake/ShareInbox.${require('./support').device.os}.js`,
    ).default;
  return {locate: () => inbox().locate(), fill: report => inbox().fill(report)};
});

function leaveIn(path, names) {
  fs.mkdirSync(path, {recursive: true});
  names.forEach(name => leaveFile(name, name, path));
}

const SHARE = {
  ios: (...names) => leaveIn(`${device.group}/SharedImages`, names),
  android(...names) {
    leaveIn(device.provider, names);
    const addresses = names.map(name => `content://${name}`);
    mockIntent = {data: names.length > 1 ? addresses : addresses[0]};
  },
};

// The fakes never wait for the disk, so one turn of the event loop drains them.
const settle = () => new Promise(resolve => setTimeout(resolve));

function launch(whenFree = async () => {}) {
  const arrivals = [];
  const stop = ShareIn.subscribe({
    onOriginal: original =>
      arrivals.push(Originals.readAll(original).then(Buffer.from)),
    onProblem: problem => arrivals.push(problem.kind),
    whenFree,
  });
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

/** An Editor that takes one image, and stays busy with it. */
const busyAfterOne = () =>
  jest.fn(() => new Promise(() => {})).mockResolvedValueOnce();

function failOnce(step) {
  let hasFailed = false;
  device.beforeStep = async name => {
    if (name === step && !hasFailed) {
      hasFailed = true;
      throw new Error('ENOSPC');
    }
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

  // The open one must not return: it may be what killed the app.
  test('images that wait for an edit outlast a kill', async () => {
    share('1', '2');
    const app = launch(busyAfterOne());
    await settle();
    share('3');
    app.returnToApp();
    expect(await app.received()).toEqual(['1']);

    expect(await launch().received()).toEqual(['2', '3']);
  });

  test('a listener that has stopped takes nothing', async () => {
    share('1');
    const app = launch(async () => app.stop());
    expect(await app.received()).toEqual([]);
    expect(await launch().received()).toEqual(['1']);
  });
});

test('on iOS, an image that cannot be taken stays for the next return', async () => {
  device.os = 'ios';
  SHARE.ios('1', '2');
  failOnce('move file');
  const app = launch();
  expect(await app.received()).toEqual(['unreadable', '2']);
  app.returnToApp();
  expect(await app.received()).toEqual(['unreadable', '2', '1']);
});

test.each(['copy file', 'move file'])(
  'on Android, a failure to %s is reported once, and the rest still arrive',
  async step => {
    device.os = 'android';
    SHARE.android('1', '2');
    failOnce(step);
    const app = launch();
    app.returnToApp();
    expect(await app.received()).toEqual(['unreadable', '2']);
    expect(cachedFiles()).toHaveLength(1);
  },
);

test("Android refuses a share that names one of the app's own files", async () => {
  device.os = 'android';
  mockIntent = {
    data: new URL(leaveFile('private', 'secret', device.temporary)).pathname,
  };
  expect(await launch().received()).toEqual(['unreadable']);
  expect(cachedFiles()).toEqual([]);
});
