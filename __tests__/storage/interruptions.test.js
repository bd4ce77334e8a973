import {reinstall} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import {attempt, contents, testInterruptions} from '../support/interruptions';
import {
  addImage,
  addLink,
  addParts,
  addPath,
  imageOf,
  relaunch,
} from './support';

const CHANGES = {
  'saving an image': ({b}) => addImage(b, {title: 'New'}),
  'saving a page in parts': ({b}) => addParts(b, 3),
  'saving a link': ({b}) => addLink(b, {title: 'New'}),
  'Edit again': ({a, id}) => addImage(a, {id, image: imageOf(2)}),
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
  await addImage(c, {title: 'In C'});
  await addLink(c);
  return {a, b, id};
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
