import {reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {attempt, contents, testInterruptions} from '../support/interruptions';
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
} from './support';

const withNewEnd = ({image}) => ({
  ...imageOf(7, 2),
  parts: [image.parts[0], partOf(9)],
});

const CHANGES = {
  'saving an image': ({b}) => addImage(b, {title: 'New'}),
  'saving a page in parts': ({b}) => addParts(b, 3),
  'saving a link': ({b}) => addLink(b, {title: 'New'}),
  'Edit again': ({a, id}) => addImage(a, {id, image: imageOf(2)}),
  'Edit again of one part': ({page}) =>
    Repository.saveItem({id: page.id, image: withNewEnd(page)}),
  'saving a copy': ({a, page}) => addImage(a, {image: withNewEnd(page)}),
  'storing the words in an image': ({unread}) =>
    Repository.storeWords(unread, readingOf('Gate 42')),
  'moving several items': ({a, id, page}) =>
    Repository.moveItems([id, page.id], a),
  'deleting several items': ({id, page}) =>
    Repository.deleteItems([id, page.id]),
  'deleting an item': ({id}) => Repository.deleteItem(id),
  'moving a category': ({b}) => Repository.moveCategory(b, null),
  'moving contents to the parent': ({b}) => Repository.dissolveCategory(b),
  'deleting everything': ({b}) => Repository.deleteCategory(b),
};

async function furnish() {
  reinstall();
  await Repository.open();
  const [a, b, c] = await addPath('A', 'B', 'C');
  await Repository.createCategory({name: 'c', parentId: a});
  await Repository.createCategory({name: 'D', parentId: b});
  const {id} = await addImage(b, {title: 'In B'});
  await readNext('Door code');
  const page = await addParts(c, 2);
  const unread = await Repository.nextUnread();
  await addLink(c);
  return {a, b, id, page, unread};
}

describe.each(Object.entries(CHANGES))('%s', (_, change) =>
  testInterruptions({furnish, change}),
);

test('a first launch killed at any step leaves an archive that opens', async () => {
  const {steps} = await attempt(Repository.open);
  for (const at of steps.keys()) {
    reinstall();
    await attempt(Repository.open, index => index >= at);
    await relaunch();
    await addImage(...(await addPath('A')));
    expect(contents().items).toHaveLength(1);
  }
});
