import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {join} from 'node:path';
import {device, query, quit, reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {attempt} from '../support/interruptions';
import {
  addImage,
  addLink,
  addParts,
  addPath,
  archivePath,
  relaunch,
  titlesOf,
} from './support';

const filesIn = folder =>
  fs
    .readdirSync(join(device.documents, folder), {recursive: true})
    .map(name => join(device.documents, folder, name))
    .filter(path => fs.statSync(path).isFile());

const hashOf = path =>
  createHash('md5').update(fs.readFileSync(path)).digest('hex');
const contentsOf = folder => filesIn(folder).map(path => [path, hashOf(path)]);

const sizeOf = (...folders) =>
  folders
    .flatMap(filesIn)
    .reduce((sum, path) => sum + fs.statSync(path).size, 0);

const replace = (title = 'Restored') =>
  Repository.setAside(async () => addImage(...(await addPath('New')), {title}));

async function damage() {
  quit();
  fs.writeFileSync(archivePath('archive.sqlite'), 'junk'.repeat(999));
  await expect(Repository.open()).rejects.toMatchObject({kind: 'damaged'});
}

/** Gives the contents of the damaged archive. */
async function installDamaged() {
  reinstall();
  await Repository.open();
  await addParts(...(await addPath('Old')), 2);
  await damage();
  return contentsOf('archive');
}

/** The titles after a launch, or the kind of its failure. */
const launch = () =>
  relaunch().then(
    () => titlesOf(),
    ({kind}) => kind,
  );

test('archives that are set aside stay whole through launches, until they are removed', async () => {
  const first = await installDamaged();
  expect(await replace()).toMatchObject({title: 'Restored'});
  await damage();
  const second = contentsOf('archive-2');
  await replace('Again');
  expect(await launch()).toEqual(['Again']);
  expect(['archive', 'archive-2'].map(contentsOf)).toEqual([first, second]);
  expect(device.excludedFromBackup).toContain(archivePath());
  expect(await Repository.usage()).toMatchObject({
    images: 1,
    setAsideBytes: sizeOf('archive', 'archive-2'),
  });

  await Repository.removeSetAside();
  expect(fs.readdirSync(device.documents)).toEqual(['archive-3']);
  expect(await launch()).toEqual(['Again']);
  expect((await Repository.usage()).setAsideBytes).toBeNull();
});

async function expectAllOrNothing(before, isDone) {
  expect(await launch()).toEqual(isDone ? ['Restored'] : 'damaged');
  expect(fs.readdirSync(device.documents)).toHaveLength(isDone ? 2 : 1);
  expect(contentsOf('archive')).toEqual(before);
}

test.each([
  ['fails', at => index => index === at],
  ['is killed', at => index => index >= at],
])('setting aside that %s at any step is all or nothing', async (_, stopAt) => {
  await installDamaged();
  const {steps} = await attempt(replace);
  // The schema's many statements are one transaction, and are all alike.
  for (const at of [...steps.keys()].filter(
    index => !/^(CREATE|DROP|ALTER)/.test(steps[index]),
  )) {
    const before = await installDamaged();
    const {problem} = await attempt(replace, stopAt(at));
    await expectAllOrNothing(before, problem === null);
  }
});

test('setting aside on a disk that fills is all or nothing', async () => {
  const outcomes = new Set();
  for (let room = 0; room < 800e3; room += 50e3) {
    const before = await installDamaged();
    device.freeBytes = room;
    const {problem} = await attempt(replace);
    outcomes.add(problem?.kind);
    await expectAllOrNothing(before, problem === null);
  }
  expect([...outcomes]).toEqual(['no-space', undefined]);
});

test('the sweep finds any zeroed page, and damage is reported once', async () => {
  await Repository.open();
  const [inbox] = await addPath('Inbox');
  await addLink(inbox, {note: '語'.repeat(5000)});
  await addImage(inbox);
  fs.writeFileSync(archivePath('images/stray.webp'), 'x');
  const [{page_count: count, page_size: size}] = query(
    'SELECT * FROM pragma_page_count, pragma_page_size',
  );
  const sound = fs.readFileSync(archivePath('archive.sqlite'));
  for (let page = 0; page < count; page++) {
    quit();
    fs.writeFileSync(
      archivePath('archive.sqlite'),
      Uint8Array.from(sound).fill(0, page * size, (page + 1) * size),
    );
    const onDamage = jest.fn();
    await Repository.open({onDamage}).catch(onDamage);
    await expect(Repository.sweep()).rejects.toThrow('damaged');
    await expect(Repository.listItems()).rejects.toThrow('damaged');
    expect(onDamage).toHaveBeenCalledTimes(1);
  }
});
