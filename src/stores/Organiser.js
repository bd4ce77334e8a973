import {flow, types} from 'mobx-state-tree';
import Repository from '../api/archive/Repository';
import Archive from './Archive';
import Categories from './Categories';
import Settings from './Settings';

// The change is stored, so a failed read is Archive's to retry and report.
const readTree = () => Categories.load().catch(Archive.refresh);

/**
 * Gives why a deleted default could not be cleared, or null. The deletion
 * stands either way, and a default that no longer exists counts as none.
 */
function* afterRemoval() {
  yield Archive.refresh();
  const {defaultCategoryId} = Settings;
  try {
    if (defaultCategoryId && !Categories.find(defaultCategoryId)) {
      yield Settings.change({defaultCategoryId: null});
    }
    return null;
  } catch (problem) {
    return problem;
  }
}

/** Changes the category tree, and keeps whatever points into it valid. */
const Organiser = types.model('Organiser').actions(() => ({
  create: flow(function* (name, parentId) {
    const category = yield Repository.createCategory({name, parentId});
    yield readTree();
    return category;
  }),

  rename: flow(function* (id, name) {
    yield Repository.renameCategory(id, name);
    yield readTree();
  }),

  move: flow(function* (id, parentId) {
    yield Repository.moveCategory(id, parentId);
    yield Archive.refresh();
  }),

  /** `itemsTo` takes the items of a root, which has no parent to take them. */
  dissolve: flow(function* (id, itemsTo) {
    yield Repository.dissolveCategory(id, {itemsTo});
    return yield* afterRemoval();
  }),

  deleteEverything: flow(function* (id) {
    yield Repository.deleteCategory(id);
    return yield* afterRemoval();
  }),
}));

export default Organiser.create();
