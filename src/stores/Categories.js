import {flow, types} from 'mobx-state-tree';
import Repository from '../api/archive/Repository';
import {childrenOf, flattenTree} from '../utils/category_tree';
import {isolate} from '../utils/isolate';

/** Every row of a list asks for its category's path, so each is made once. */
function indexPaths(tree) {
  const paths = new Map();
  for (const category of tree) {
    paths.set(category.id, [...(paths.get(category.parentId) ?? []), category]);
  }
  return paths;
}

/** The category tree as last read. `Organiser` changes it. */
const Categories = types
  .model('Categories')
  .volatile(() => ({
    /** In tree order, each with a `count` that includes its descendants. */
    tree: [],
    paths: new Map(),
    /** The id of the category that holds the newest item. */
    newest_item_in: null,
  }))
  .views(self => ({
    get has_items() {
      return self.tree.some(({count}) => count > 0);
    },
    /** From the root down to the category. Empty for null or an unknown id. */
    pathTo: id => self.paths.get(id) ?? [],
    find: id => self.pathTo(id).at(-1),
    childrenOf: id => childrenOf(self.tree, id),
    fullName: id =>
      self
        .pathTo(id)
        .map(({name}) => isolate(name))
        .join(' > '),
  }))
  .actions(self => ({
    load: flow(function* () {
      const [categories, newestItemIn] = yield Promise.all([
        Repository.listCategories(),
        Repository.newestCategoryId(),
      ]);
      self.newest_item_in = newestItemIn;
      self.tree = flattenTree(categories);
      self.paths = indexPaths(self.tree);
    }),
  }));

export default Categories.create();
