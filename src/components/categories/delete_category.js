import Categories from '../../stores/Categories';
import Organiser from '../../stores/Organiser';
import {planDissolve, subtreeOf} from '../../utils/category_tree';
import {countOf} from '../../utils/format';
import {ask, attempt} from '../sheets/ask';
import {confirmDelete} from '../sheets/confirm_delete';
import {pickCategory} from '../sheets/pick_category';

const FAILED = 'The category was not deleted';

/** In words, or '' for an empty category. */
function contentsOf({id, count}) {
  const below = subtreeOf(Categories.tree, id).length - 1;
  return [
    count > 0 && countOf(count, 'item'),
    below > 0 && countOf(below, 'sub-category', 'sub-categories'),
  ]
    .filter(Boolean)
    .join(' and ');
}

function describeDissolving({id, parentId}) {
  const destination = parentId
    ? `Its contents move to ${Categories.fullName(parentId)}.`
    : 'Its items are kept, and any sub-categories move to the top level.';
  const renames = planDissolve(Categories.tree, id)
    .filter(({oldName, name}) => name !== oldName)
    .map(({oldName, name}) => `“${oldName}” becomes “${name}”.`);
  return [destination, ...renames].join(' ');
}

const dissolve = ({id}, itemsTo) =>
  attempt(FAILED, Organiser.dissolve(id, itemsTo));

const deleteEverything = ({id}) =>
  attempt(FAILED, Organiser.deleteEverything(id));

const askWhereItemsGo = category =>
  pickCategory({
    title: `Move ${countOf(category.ownCount, 'item')} to`,
    message: `“${category.name}” has no parent to take the items that it holds itself.`,
    refusalFor: targetId =>
      targetId === category.id ? 'This category is being deleted' : null,
    onChoose: targetId => dissolve(category, targetId),
  });

/** Asks what becomes of a category's contents, and deletes it. */
export async function deleteCategory(category) {
  const title = `Delete “${category.name}”?`;
  const contents = contentsOf(category);
  if (!contents) {
    await confirmDelete({
      title,
      message: 'It is empty.',
      action: () => deleteEverything(category),
    });
    return;
  }

  const strandsItems = !category.parentId && category.ownCount > 0;
  const answer = await ask({
    title,
    message: `It holds ${contents}.`,
    choices: [
      {
        id: 'dissolve',
        icon: 'move',
        label: 'Move contents to parent',
        hint: describeDissolving(category),
        testID: 'delete-keep-contents',
        action: strandsItems ? null : () => dissolve(category),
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
  if (answer === 'dissolve' && strandsItems) {
    await askWhereItemsGo(category);
  } else if (answer === 'everything') {
    await confirmDelete({
      title: `Delete everything in “${category.name}”?`,
      message: `${contents} will be removed from this device. This cannot be undone.`,
      label: 'Delete everything',
      action: () => deleteEverything(category),
    });
  }
}
