import Categories from '../../stores/Categories';
import Organiser from '../../stores/Organiser';
import {moveRefusal, nestingRefusal} from '../../utils/category_tree';
import {quoted} from '../../utils/isolate';
import {ask, attempt, pickCategory} from '../sheets/ask';
import {present} from '../sheets/present';
import {deleteCategory} from './delete_category';

/**
 * `onPlaced(id)` hears of the new category once the sheet has gone. Until then
 * a browser would scroll back to the row that it gives the focus to.
 */
export async function addCategory(parentId, onPlaced) {
  const created = await present('name', {parentId});
  if (created) {
    onPlaced(created.id);
  }
}

async function move({id, name, parentId}, onPlaced) {
  await pickCategory({
    title: `Move ${quoted(name)} to`,
    selectedId: parentId,
    noneLabel: 'Top level',
    canCreate: false,
    refusalFor: targetId => moveRefusal(Categories.tree, id, targetId),
    onChoose: targetId =>
      targetId !== parentId &&
      attempt('The category was not moved', Organiser.move(id, targetId)),
  });
  if (Categories.find(id)?.parentId !== parentId) {
    onPlaced(id);
  }
}

function askForAction(id) {
  const tooDeep = nestingRefusal(Categories.tree, id);
  return ask({
    title: Categories.fullName(id),
    choices: [
      {
        id: 'add-child',
        icon: 'addCategory',
        label: 'Add sub-category',
        hint: tooDeep,
        disabled: Boolean(tooDeep),
      },
      {id: 'rename', icon: 'rename', label: 'Rename'},
      {id: 'move', icon: 'move', label: 'Move'},
      {id: 'delete', icon: 'delete', label: 'Delete', kind: 'danger'},
    ].map(choice => ({...choice, testID: `menu-${choice.id}`})),
  });
}

/** Offers what can be done with a category, and does it unless it has gone. */
export async function showCategoryMenu(id, onPlaced) {
  const answer = Categories.find(id) && (await askForAction(id));
  const category = Categories.find(id);
  const actions = {
    'add-child': () => addCategory(id, onPlaced),
    rename: () => present('name', {category}),
    move: () => move(category, onPlaced),
    delete: () => deleteCategory(category),
  };
  if (category) {
    await actions[answer]?.();
  }
}
