// Whatever happens to reading, nothing is lost, and it goes on where it can.
import {idsFoundBy, readAll, save, scriptModels} from './support';
import fs from 'node:fs';
import {NativeModules} from 'react-native';
import Repository from '../../src/api/archive/Repository';
import {install, restore} from '../backup/support';
import {countOf, pngOf, storedPath} from '../editor/support';
import {installFixture, relaunch} from '../storage/support';
import {linkOnnxRuntime} from '../support/fakes/onnxruntime';
import {attempt} from '../support/interruptions';
import {device, query, quit} from '../support/phone';
import {makeImage} from '../support/pixels';

beforeEach(() => scriptModels('balcony'));
afterEach(() => jest.restoreAllMocks());

const saveOne = (height = 64) => save(pngOf(makeImage(64, height)));
const failures = () =>
  query('SELECT failures FROM ImageWords ORDER BY rowid').map(
    row => row.failures,
  );
const kindOf = reading => reading.then(null, ({kind}) => kind);

function onInference(act) {
  device.beforeStep = step => step === 'infer' && act();
}

/** From its first inference on, the process can change nothing more. */
async function crashWhileReading(beforeDying = () => {}) {
  const stopping = new AbortController();
  onInference(() => {
    beforeDying(stopping);
    device.beforeStep = () => Promise.reject(new Error('killed'));
    throw new Error('killed');
  });
  await readAll(stopping).catch(() => {});
  await relaunch();
}

// First, since the package stays loaded once it has been.
test.each([
  ['is not linked', undefined],
  ['does not install', {install: () => false}],
])('if the library %s, pictures wait and none is blamed', async (_, module) => {
  NativeModules.Onnxruntime = module;
  await saveOne();
  expect(await kindOf(readAll())).toBe('unlinked');
  expect(await kindOf(readAll())).toBe('unlinked');
  expect(failures()).toEqual([0]);
});

describe('with the library linked', () => {
  beforeAll(linkOnnxRuntime);

  test.each([1, 2, 3])('an archive of version %s is read', async version => {
    quit();
    installFixture(`version_${version}`);
    await relaunch();
    const {items} = await Repository.listItems({type: 'image'});
    const read = await readAll();
    expect(read.map(({id}) => id).sort()).toEqual(
      items.map(({id}) => id).sort(),
    );
    expect(read[0].createdAt).toBe(items[0].createdAt);
    expect(await idsFoundBy('balcony')).toHaveLength(items.length);
  });

  test.each(['version_1/android.zip', 'version_2/backup.zip'])(
    'the backup %s is read once it is restored',
    async zip => {
      await install();
      await restore(fs.readFileSync(`__tests__/backup/${zip}`));
      const ids = await Repository.listItemIds({type: 'image'});
      expect(await readAll()).toHaveLength(ids.length);
      expect((await idsFoundBy('balcony')).sort()).toEqual(ids.sort());
    },
  );

  test('a model that does not load blames no picture', async () => {
    await saveOne();
    device.beforeStep = step =>
      step === 'load model' && Promise.reject(new Error('Protobuf parsing'));
    await expect(readAll()).rejects.toThrow();
    expect(failures()).toEqual([0]);
  });

  test.each([
    ['ios', 0],
    ['ios', 5000],
    ['android', 6e6],
  ])('on %s with %s bytes free, it waits for room', async (os, bytes) => {
    await saveOne();
    const cached = fs.readdirSync(device.caches);
    Object.assign(device, {os, freeBytes: bytes});
    expect(await kindOf(readAll())).toBe('no-space');
    expect(failures()).toEqual([0]);
    expect(fs.readdirSync(device.caches)).toEqual(cached);
    device.freeBytes = Infinity;
    expect(await readAll()).toHaveLength(1);
  });

  test('pictures whose files are gone are passed over, however many', async () => {
    const {id} = await saveOne();
    for (let count = 0; count < 3; count++) {
      fs.rmSync(storedPath((await saveOne()).image.filePath));
    }
    expect(await readAll()).toMatchObject([{id}]);
    expect(failures()).toEqual([0, 2, 2, 2]);
  });

  test('a page with a lost part is read around it', async () => {
    const {id, image} = await saveOne(6000);
    fs.rmSync(storedPath(image.parts[0].filePath));
    expect(await readAll()).toMatchObject([{id}]);
  });

  test('a picture that fails twice is passed over', async () => {
    const {id} = await saveOne();
    await saveOne();
    let count = 0;
    onInference(() => ++count <= 2 && Promise.reject(new Error('bad_alloc')));
    expect(await readAll()).toMatchObject([{id}]);
    expect(failures()).toEqual([0, 2]);
  });

  test('so is one that twice crashed the app', async () => {
    const {id} = await saveOne();
    await saveOne();
    await crashWhileReading();
    await crashWhileReading();
    expect(await readAll()).toMatchObject([{id}]);
    expect(failures()).toEqual([0, 2]);
  });

  test('a reader that crashes on every picture rests for a week', async () => {
    await saveOne();
    await saveOne();
    for (let count = 0; count < 3; count++) {
      await crashWhileReading();
    }
    const {steps, problem} = await attempt(readAll);
    expect(problem.kind).toBe('resting');
    expect(steps).not.toContain('load model');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * 24 * 3600e3);
    expect(await readAll()).toHaveLength(1);
  });

  test('leaving the app is no failure, even if it is then ended', async () => {
    await saveOne();
    for (let count = 0; count < 3; count++) {
      await crashWhileReading(stopping => stopping.abort());
    }
    expect(await readAll()).toHaveLength(1);
    expect(failures()).toEqual([0]);
  });

  test('a stopped page asks for no more pixels, and goes on from its band', async () => {
    await saveOne(16000);
    const stopping = new AbortController();
    let count = 0;
    onInference(() => ++count === 3 && stopping.abort());
    expect(await kindOf(readAll(stopping))).toBe('cancelled');
    expect(countOf('rawPixels')).toBe(3);
    expect(await readAll()).toMatchObject([
      {words: 'balcony\nbalcony\nbalcony'},
    ]);
    expect(countOf('rawPixels')).toBe(3 + 4);
  });

  test('a kill at any step leaves the picture read or waiting', async () => {
    await saveOne();
    const {steps} = await attempt(readAll);
    for (const at of steps.keys()) {
      const {id} = await saveOne();
      await attempt(readAll, index => index >= at);
      await relaunch();
      await readAll();
      expect(await idsFoundBy('balcony')).toContain(id);
    }
  });
});
