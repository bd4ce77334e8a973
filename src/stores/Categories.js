import {flow, types} from 'mobx-state-tree';
import Repository from '../api/archive/Repository';
import {childrenOf, flattenTree, pathOf} from '../utils/category_tree';

/** The category tree as last read. `Organiser` changes it. */
const Categories = types
  .model('Categories')
  .volatile(() => ({
    /** In tree order, each with a `count` that includes its descendants. */
    tree: [],
  }))
  .views(self => ({
    get has_items() {
      return self.tree.some(({count}) => count > 0);
    },
    find: id => self.tree.find(category => category.id === id),
    childrenOf: id => childrenOf(self.tree, id),
    pathTo: id => pathOf(self.tree, id),
    fullName: id =>
      self
        .pathTo(id)
        .map(({name}) => name)
        .join(' > '),
  }))
  .actions(self => ({
    load: flow(function* () {
      self.tree = flattenTree(yield Repository.listCategories());
    }),
  }));

export default Categories.create();
