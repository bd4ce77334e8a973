import Categories from '../../stores/Categories';
import Organiser from '../../stores/Organiser';
import {planDissolve, subtreeOf} from '../../utils/category_tree';
import {countOf} from '../../utils/format';
import {ask, attempt} from '../sheets/ask';
import {pickCategory} from '../sheets/pick_category';

const FAILED = 'The category was not deleted';

function contentsOf({id, count}) {
  const below = subtreeOf(Categories.tree, id).length - 1;
  const items = countOf(count, 'item');
  return `${items} and ${countOf(below, 'sub-category', 'sub-categories')}`;
}

function describeDissolving({id, parentId}) {
  const destination = parentId
    ? `Its contents move to ${Categories.fullName(parentId)}.`
    : 'Its sub-categories move to the top level, and its items are kept.';
  const renames = planDissolve(Categories.tree, id)
    .filter(({oldName, name}) => name !== oldName)
    .map(({oldName, name}) => `“${oldName}” becomes “${name}”.`);
  return [destination, ...renames].join(' ');
}

async function dissolve({id, name, parentId, ownCount}) {
  let itemsTo;
  if (!parentId && ownCount > 0) {
    const target = await pickCategory({
      title: `Move ${countOf(ownCount, 'item')} to`,
      message: `“${name}” has no parent to take the items that it holds itself.`,
      refusalFor: targetId =>
        targetId === id ? 'This category is being deleted' : null,
    });
    if (!target) {
      return;
    }
    itemsTo = target.id;
  }
  await attempt(FAILED, Organiser.dissolve(id, itemsTo));
}

async function deleteEverything(category) {
  const isSure = await ask({
    title: `Delete everything in “${category.name}”?`,
    message: `${contentsOf(category)} will be removed from this device. This cannot be undone.`,
    choices: [
      {
        id: 'yes',
        label: 'Delete everything',
        kind: 'danger',
        testID: 'confirm-delete',
      },
    ],
  });
  if (isSure) {
    await attempt(FAILED, Organiser.deleteEverything(category.id));
  }
}

/** Asks what becomes of a category's contents, and deletes it. */
export async function deleteCategory(category) {
  const answer = await ask({
    title: `Delete “${category.name}”?`,
    message: `It holds ${contentsOf(category)}.`,
    choices: [
      {
        id: 'dissolve',
        icon: 'move',
        label: 'Move contents to parent',
        hint: describeDissolving(category),
        testID: 'delete-keep-contents',
      },
      {
        id: 'everything',
        icon: 'delete',
        label: 'Delete everything',
        kind: 'danger',
        testID: 'delete-everything',
      },
    ],
  });
  if (answer === 'dissolve') {
    await dissolve(category);
  } else if (answer === 'everything') {
    await deleteEverything(category);
  }
}
