import Categories from '../../stores/Categories';
import Organiser from '../../stores/Organiser';
import {moveRefusal, nestingRefusal} from '../../utils/category_tree';
import {ask, attempt} from '../sheets/ask';
import {pickCategory} from '../sheets/pick_category';
import {present} from '../sheets/present';
import {deleteCategory} from './delete_category';

export const addCategory = parentId => present('name', {parentId});

const move = ({id, name, parentId}) =>
  pickCategory({
    title: `Move “${name}” to`,
    selectedId: parentId,
    noneLabel: 'Top level',
    canCreate: false,
    refusalFor: targetId => moveRefusal(Categories.tree, id, targetId),
    onChoose: targetId =>
      targetId !== parentId &&
      attempt('The category was not moved', Organiser.move(id, targetId)),
  });

/** Offers what can be done with a category, and does it. */
export async function showCategoryMenu(category) {
  const tooDeep = nestingRefusal(Categories.tree, category.id);
  const actions = {
    'add-child': () => addCategory(category.id),
    rename: () => present('name', {category}),
    move: () => move(category),
    delete: () => deleteCategory(category),
  };
  const answer = await ask({
    title: Categories.fullName(category.id),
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
  await actions[answer]?.();
}
