import {query} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {
  addImage,
  addLink,
  addParts,
  addPath,
  imageOf,
  partOf,
  readingOf,
  readNext,
  relaunch,
  textOnDisk,
  titlesOf,
} from './support';

let inbox;
beforeEach(async () => {
  await Repository.open();
  [inbox] = await addPath('Inbox');
});

const found = search => titlesOf({search});

test('a search finds the words in an image, alone or with its title and note', async () => {
  await addImage(inbox, {title: 'Flat', note: 'Ask Sam'});
  await readNext('South-facing Balcony\nWi-Fi 4471');
  await addImage(inbox, {title: 'Other'});
  for (const search of ['balc', 'wifi', 'sam 4471 flat', '"balcony wi-fi"']) {
    expect(await found(search)).toEqual(['Flat']);
  }
  expect(await found('balcony other')).toEqual([]);
  expect(await found('"sam south"')).toEqual([]);
  expect(await Repository.findItems({search: 'balcony'})).toMatchObject({
    items: [
      {
        headline: 'South-facing Balcony',
        words: expect.stringContaining('4471'),
      },
    ],
    counts: {everywhere: 1},
  });
});

test('they outlast a new title, note or category, and reading moves no date', async () => {
  const {id, updatedAt} = await addImage(inbox);
  expect(await readNext('balcony')).toMatchObject({updatedAt});
  const [categoryId] = await addPath('Other');
  await Repository.saveItem({id, title: 'Flat', note: 'Nice', categoryId});
  expect(await found('flat nice balcony')).toEqual(['Flat']);
  expect(await Repository.countUnread()).toBe(0);
});

test.each([
  ['its picture', () => imageOf(7)],
  [
    'its last part',
    ([first]) => ({...imageOf(7, 2), parts: [first, partOf()]}),
  ],
  ['nothing but a crop', ([first]) => ({...imageOf(7), parts: [first]})],
])('replacing %s drops the words, and it waits again', async (_, changed) => {
  const {id, image} = await addParts(inbox, 2);
  await readNext('balcony');
  const saved = await Repository.saveItem({id, image: changed(image.parts)});
  expect([saved.words, saved.headline]).toEqual([undefined, undefined]);
  expect(await found('balcony')).toEqual([]);
  expect(query('SELECT places FROM ImageWords')).toEqual([{places: null}]);
  expect(await Repository.nextUnread()).toMatchObject({id, image: saved.image});
});

test.each([
  ['replaced', id => Repository.saveItem({id, image: imageOf(2)})],
  ['deleted', id => Repository.deleteItem(id)],
])(
  'a reading of a picture that was %s meanwhile stores nothing',
  async (_, change) => {
    const {id} = await addImage(inbox);
    const picture = await Repository.nextUnread();
    await change(id);
    await Repository.noteReadFailed(picture);
    expect(
      await Repository.storeWords(picture, readingOf('secret')),
    ).toBeNull();
    expect(query('SELECT 1 FROM ImageWords WHERE failures')).toEqual([]);
    expect(textOnDisk()).not.toContain('secret');
  },
);

test('the last saved is read first, a blank one once, and a link never', async () => {
  const {id} = await addImage(inbox, {title: 'Edited'});
  await addImage(inbox, {title: 'Older'});
  await addImage(inbox, {title: 'Newer'});
  await addLink(inbox);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5000);
  await Repository.saveItem({id, image: imageOf(2)});
  jest.restoreAllMocks();
  await relaunch();
  const order = [];
  while (await Repository.countUnread()) {
    order.push((await readNext('')).title);
  }
  expect(order).toEqual(['Edited', 'Newer', 'Older']);
  expect(await Repository.nextUnread()).toBeNull();
});

test('a picture that failed twice is passed over, until it is replaced', async () => {
  const {id} = await addImage(inbox);
  for (let tries = 0; tries < 2; tries++) {
    await Repository.noteReadFailed(await Repository.nextUnread());
  }
  expect(await Repository.countUnread()).toBe(0);
  await Repository.saveItem({id, image: imageOf(2)});
  expect(await Repository.countUnread()).toBe(1);
});

test('a backup is given no words', async () => {
  await addImage(inbox);
  await readNext('balcony');
  expect(await Repository.withAllRows(JSON.stringify)).not.toContain('balcony');
});
