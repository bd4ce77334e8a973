/** @jest-environment node */
import {device, filesIn, isOnDevice} from './support';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {AppState} from 'react-native';
import Intake from '../../src/api/intake/Intake';
import {UNCOPIED, UNLOADABLE} from '../support/fakes/image_picker';
import {
  leaveCaptioned,
  leaveShare,
  shareText,
} from '../support/fakes/share_menu';

// The fakes never wait for the disk, so one turn of the event loop drains them.
const settle = () => new Promise(resolve => setTimeout(resolve));

const contentsOf = records => [
  ...records
    .filter(({file}) => file)
    .map(({file}) => fs.readFileSync(file, 'utf8')),
  ...records
    .filter(({file}) => !file)
    .map(({problem}) => problem?.kind ?? 'lost'),
];

const restored = async () => contentsOf(await Intake.restore());

const keepTyped = (record, typed) => Intake.keep({...record, typed});

function pick(...photos) {
  const sources = Intake.pick();
  device.picker.choose(...photos);
  return sources.then(Intake.receive);
}

const stops = [];
afterEach(() => stops.splice(0).forEach(stop => stop()));

function listen() {
  const [records, received] = [[], []];
  stops.push(
    Intake.listen(async sources => {
      const arrival = await Intake.receive(sources);
      records.push(...arrival);
      received.push(...contentsOf(arrival));
    }),
  );
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  return {
    returnToApp: () => onChange('active'),
    received: () => settle().then(() => received),
    typed: () => settle().then(() => records.map(({typed}) => typed)),
  };
}

function failOnce(step) {
  let hasFailed = false;
  device.beforeStep = async name => {
    if (name === step && !hasFailed) {
      hasFailed = true;
      throw new Error('ENOSPC');
    }
  };
}

function leaveFile(folder, name, contents = '') {
  fs.mkdirSync(folder, {recursive: true});
  fs.writeFileSync(`${folder}/${name}`, contents);
  return `${folder}/${name}`;
}

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => device.wipe(os));

  test('picked images are kept in order, and one that fails costs only itself', async () => {
    const arrival = await pick('1', UNLOADABLE, '2', UNCOPIED, '3');
    expect(contentsOf(arrival)).toEqual([
      '1',
      '2',
      '3',
      'import-failed',
      'import-failed',
    ]);
    expect(await restored()).toEqual(['1', '2', '3']);
  });

  test('images shared before the launch and after it arrive in order, once', async () => {
    leaveShare('1', '2', '3');
    const app = listen();
    app.returnToApp();
    expect(await app.received()).toEqual(['1', '2', '3']);

    leaveShare('4');
    app.returnToApp();
    app.returnToApp();
    expect(await app.received()).toEqual(['1', '2', '3', '4']);
    expect(await listen().received()).toEqual([]);
  });

  test('a caption is each image’s note, once, and goes with a discard', async () => {
    leaveCaptioned({subject: 'Tide', text: 'Tide tables'}, '1', '2');
    const app = listen();
    app.returnToApp();
    expect(await app.typed()).toEqual(Array(2).fill({note: 'Tide tables'}));
    await Promise.all((await Intake.restore()).map(Intake.discard));
    expect(isOnDevice('Tide')).toBe(false);
  });

  test('shares that an earlier version left waiting arrive', async () => {
    const parent = os === 'ios' ? device.group : device.documents;
    leaveFile(`${parent}/SharedImages`, `1790000000001-${randomUUID()}`, '2');
    leaveFile(`${parent}/SharedImages`, `1790000000000-${randomUUID()}`, '1');
    expect(await restored()).toEqual([]);
    expect(await listen().received()).toEqual(['1', '2']);
  });

  test('the latest typed text is kept, until a discard removes all of it', async () => {
    const [first] = await pick('first image', 'second image');
    keepTyped(first, {note: 'A draft'});
    await settle();
    ['Ü', 'Üb', 'Über 🙂'].forEach(note => keepTyped(first, {note}));
    const typed = (await Intake.restore()).map(original => original.typed);
    expect(typed).toEqual([{note: 'Über 🙂'}, undefined]);
    expect(isOnDevice('A draft')).toBe(false);

    keepTyped(first, {note: 'Über all'});
    await Intake.discard(first);
    expect(['Über', 'first image'].some(isOnDevice)).toBe(false);
    expect(await restored()).toEqual(['second image']);
  });

  test('a write that stops halfway keeps the text before it', async () => {
    const [original] = await pick('image');
    keepTyped(original, {note: 'Whole'});
    await settle();
    failOnce('finish file');
    keepTyped(original, {note: 'Whole, and more'});
    expect(await Intake.restore()).toMatchObject([{typed: {note: 'Whole'}}]);
  });

  test('text that outlived its image in the first release goes', async () => {
    const name = `${randomUUID()}.1790000000000.json`;
    leaveFile(`${device.documents}/waiting`, name, '{"note":"Secret"}');
    expect(await restored()).toEqual([]);
    expect(isOnDevice('Secret')).toBe(false);
  });

  test('temporary copies from earlier runs go, and nothing else', async () => {
    const temporary = os === 'ios' ? device.temporary : device.caches;
    const old = [
      leaveFile(temporary, `${randomUUID().toUpperCase()}.jpg`),
      leaveFile(device.caches, `rn_image_picker_lib_temp_${randomUUID()}.png`),
      leaveFile(device.caches, 'Cache.db'),
    ];
    old.forEach(path => fs.utimesSync(path, 1000, 1000));
    const beingPicked = leaveFile(temporary, `${randomUUID()}.jpg`);

    await Intake.restore();
    await settle();
    expect([...old, beingPicked].filter(fs.existsSync)).toEqual([
      old[2],
      beingPicked,
    ]);
  });
});

test.each([
  [{didCancel: true}, []],
  [{errorCode: 'others'}, ['import-failed']],
])('the picker’s answer %j gives %j', async (answer, contents) => {
  const arrival = Intake.pick().then(Intake.receive);
  device.picker.answer(answer);
  expect(contentsOf(await arrival)).toEqual(contents);
});

test('on iOS, waiting images stay out of backups, and follow the app’s folder', async () => {
  const [{file}] = await pick('1');
  expect(device.excludedFromBackup.some(path => file.startsWith(path))).toBe(
    true,
  );

  const moved = `${device.appFolder}-updated`;
  fs.renameSync(device.appFolder, moved);
  device.appFolder = moved;
  expect(await restored()).toEqual(['1']);
});

test('on iOS, a share that cannot be taken stays for the next return', async () => {
  leaveShare('1', '2');
  failOnce('move file');
  const app = listen();
  expect(await app.received()).toEqual(['2', 'no-space']);
  app.returnToApp();
  expect(await app.received()).toEqual(['2', 'no-space', '1']);
});

test('on iOS, a kill at any step leaves an image once, with its link', async () => {
  for (let steps = 0; steps < 24; steps++) {
    device.wipe('ios');
    leaveCaptioned({url: 'https://example.org/a'}, '1');
    let left = steps;
    device.beforeStep = () =>
      left-- <= 0 && Promise.reject(new Error('killed'));
    await listen().received();
    device.beforeStep = () => {};
    const kept = (await Intake.restore()).map(({typed}) => typed);
    expect([...kept, ...(await listen().typed())]).toEqual([
      {note: 'https://example.org/a'},
    ]);
    expect(filesIn(device.group)).toEqual([]);
  }
});

test('on iOS, looking in the inbox brings new shares, and repeats no failure', async () => {
  const repeat = jest.spyOn(global, 'setInterval');
  leaveShare('1');
  failOnce('move file');
  const app = listen();
  expect(await app.received()).toEqual(['no-space']);
  leaveShare('2');
  const [look, , options] = repeat.mock.lastCall;
  await look(options);
  expect(await app.received()).toEqual(['no-space', '2']);
});

test.each(['text/*', '*/*'])(
  'on Android, text of type %s is a link',
  async mimeType => {
    device.wipe('android');
    shareText('https://example.org/a', {mimeType});
    expect(await listen().typed()).toMatchObject([
      {url: 'https://example.org/a'},
    ]);
  },
);

test('on Android, the subject that every screenshot has is no note', async () => {
  device.wipe('android');
  leaveCaptioned({subject: 'Screenshot (10 Jan)'}, '1');
  expect(await listen().typed()).toEqual([undefined]);
});

test.each(['copy file', 'move file'])(
  'on Android, a failure to %s is reported once, and the rest still arrive',
  async step => {
    device.wipe('android');
    leaveShare('1', '2');
    failOnce(step);
    const app = listen();
    app.returnToApp();
    expect(await app.received()).toEqual(['2', 'no-space']);
    expect(filesIn(device.caches)).toEqual([]);
  },
);

test('Android refuses a share that names one of the app’s own files', async () => {
  device.wipe('android');
  device.intent = {data: leaveFile(device.documents, 'private', 'secret')};
  expect(await listen().received()).toEqual(['import-failed']);
});
