import {device} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {Problem} from '../../src/utils/problem';
import {
  addImage,
  addParts,
  addPath,
  imageOf,
  partTitles,
  readStored,
  storedFiles,
  titlesOf,
} from './support';

let inbox;
beforeEach(async () => {
  await Repository.open();
  [inbox] = await addPath('Inbox');
});

test('each part is an ordinary item, written before the next is asked for', async () => {
  const filesWhenAsked = [];
  const items = await addParts(inbox, 3, index => {
    filesWhenAsked.push(storedFiles().length);
    return imageOf(index);
  });
  expect(filesWhenAsked).toEqual([0, 2, 4]);
  expect(items).toEqual((await Repository.listItems()).items);
  items.forEach((item, index) => {
    expect(item).toMatchObject({
      type: 'image',
      note: 'Long',
      categoryId: inbox,
    });
    expect(readStored(item.image.filePath)).toEqual(imageOf(index).bytes);
  });
});

test.each([
  ['new', ['Zoo', ...partTitles(12), 'Ant']],
  ['old', ['Ant', ...partTitles(12), 'Zoo']],
  ['title', ['Ant', ...partTitles(12), 'Zoo']],
])(
  'twelve parts list first to last by "%s", across pages',
  async (sort, titles) => {
    await addImage(inbox, {title: 'Ant'});
    const parts = await addParts(inbox, 12);
    await addImage(inbox, {title: 'Zoo'});
    await Repository.saveItem({id: parts[3].id, note: 'Edited since'});

    const {items, next} = await Repository.listItems({sort, limit: 5});
    const rest = await titlesOf({sort, after: next});
    expect([...items.map(({title}) => title), ...rest]).toEqual(titles);
  },
);

test.each([
  [
    'pixels',
    index =>
      index < 2 ? imageOf() : Promise.reject(new Problem('pixels', 'Failed')),
  ],
  [
    'no-space',
    index => {
      device.freeBytes = index < 2 ? Infinity : 500;
      return imageOf();
    },
  ],
])(
  'a last part that fails with "%s" takes the others with it',
  async (kind, encodePart) => {
    await expect(addParts(inbox, 3, encodePart)).rejects.toMatchObject({kind});
    expect(await titlesOf()).toEqual([]);
    expect(storedFiles()).toEqual([]);
  },
);

test('a title that is too long is refused before anything is encoded', async () => {
  const encodePart = jest.fn();
  const titles = ['Short', 'x'.repeat(121)];
  await expect(
    Repository.saveParts({titles, categoryId: inbox}, encodePart),
  ).rejects.toMatchObject({field: 'title'});
  expect(encodePart).not.toHaveBeenCalled();
});
