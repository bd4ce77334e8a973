import {flow, types} from 'mobx-state-tree';
import Repository from '../api/archive/Repository';
import {childrenOf, flattenTree} from '../utils/category_tree';
import {isolate} from '../utils/isolate';
import {isSpelledIn, searchTextOf, termsOf} from '../utils/search';
import {nameKey} from '../utils/text';

const RECENT_COUNT = 3;

/** Every row of a list asks for its category's path, so each is made once. */
function indexPaths(tree) {
  const paths = new Map();
  for (const category of tree) {
    paths.set(category.id, [...(paths.get(category.parentId) ?? []), category]);
  }
  return paths;
}

const spell = path => path.map(({name}) => isolate(name)).join(' > ');

/** The ids of the categories whose name another has too. */
function namesakesIn(tree) {
  const idsByName = new Map();
  for (const {id, name} of tree) {
    const key = nameKey(name);
    idsByName.set(key, [...(idsByName.get(key) ?? []), id]);
  }
  return new Set([...idsByName.values()].filter(ids => ids.length > 1).flat());
}

/** The category tree as last read. `Organiser` changes it. */
const Categories = types
  .model('Categories')
  .volatile(() => ({
    /** In tree order, each with a `count` that includes its descendants. */
    tree: [],
    paths: new Map(),
    namesakes: new Set(),
    /** Those of the items that were saved last, the latest first. */
    recent_ids: [],
  }))
  .views(self => ({
    get has_items() {
      return self.tree.some(({count}) => count > 0);
    },
    /** From the root down to the category. Empty for null or an unknown id. */
    pathTo: id => self.paths.get(id) ?? [],
    find: id => self.pathTo(id).at(-1),
    /** The items in a category and under it. For null, all of them. */
    countIn: id =>
      id
        ? self.find(id)?.count
        : self.tree.reduce((sum, {ownCount}) => sum + ownCount, 0),
    childrenOf: id => childrenOf(self.tree, id),
    recentBesides: id =>
      self.recent_ids.filter(each => each !== id).slice(0, RECENT_COUNT),
    fullName: id => spell(self.pathTo(id)),
    /** Its own name, or its full name where that alone could mean another. */
    shortName: id =>
      spell(self.pathTo(id).slice(self.namesakes.has(id) ? 0 : -1)),
    get search_texts() {
      return new Map(
        self.tree.map(({id, name}) => [
          id,
          searchTextOf({title: name, note: ''}),
        ]),
      );
    },
    /** Those whose name has a word of `search`, and whose path has them all. */
    namedBy(search) {
      const terms = termsOf(search);
      const has = ({id}, term) => isSpelledIn(self.search_texts.get(id), term);
      return self.tree.filter(
        category =>
          terms.some(term => has(category, term)) &&
          terms.every(term =>
            self.pathTo(category.id).some(each => has(each, term)),
          ),
      );
    },
  }))
  .actions(self => ({
    load: flow(function* () {
      const [categories, recentIds] = yield Promise.all([
        Repository.listCategories(),
        Repository.listRecentCategoryIds(RECENT_COUNT + 1),
      ]);
      self.recent_ids = recentIds;
      self.tree = flattenTree(categories);
      self.paths = indexPaths(self.tree);
      self.namesakes = namesakesIn(self.tree);
    }),
  }));

export default Categories.create();
